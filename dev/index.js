import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import App from '../App';
import PhoneFrame from './preview/PhoneFrame';
import { createPreviewServices } from './preview/PreviewServices';

const previewPromise = createPreviewServices();

function ConnectedApp() {
  const { services, controls } = use(previewPromise);
  return (
    <PhoneFrame controls={controls}>
      <App services={services} />
    </PhoneFrame>
  );
}

registerRootComponent(function Preview() {
  return (
    <Suspense>
      <ConnectedApp />
    </Suspense>
  );
});
