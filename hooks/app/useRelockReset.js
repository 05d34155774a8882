import { useEffect, useEffectEvent } from 'react';
import { selectIsSpaceLocked } from '../../libs/store/Selectors';
import useRuntime from '../useRuntime';
import useServices from '../useServices';
import useSheets from '../useSheets';
import useToast from '../useToast';

/** When a space locks again, closes everything that could show its contents and calls `onRelock`. */
export default function useRelockReset(onRelock) {
  const { browserStore, interfaceStore } = useRuntime();
  const { sharing } = useServices();
  const { dismissSheets } = useSheets();
  const { hideToast } = useToast();

  const resetInterface = useEffectEvent(() => {
    interfaceStore.setState({ isAddressEntryOpen: false });
    dismissSheets();
    sharing.dismissShareSheet();
    hideToast();
    onRelock();
  });

  useEffect(
    () =>
      browserStore.subscribe((state, previousState) => {
        const hasRelocked = previousState.unlockedSpaceIds.some((spaceId) =>
          selectIsSpaceLocked(state, spaceId)
        );
        if (hasRelocked) resetInterface();
      }),
    [browserStore]
  );
}
