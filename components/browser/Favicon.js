import useBrowserStore from '../../hooks/useBrowserStore';
import useServices from '../../hooks/useServices';
import { getDisplayHost } from '../../libs/domain/WebUrl';
import { selectFaviconName } from '../../libs/store/Selectors';
import SiteIcon from '../common/SiteIcon';

/** The favicon that `spaceId` has saved for the host of `url`, or the host's monogram. */
export default function Favicon({ spaceId, url, size }) {
  const { favicons } = useServices();
  const faviconName = useBrowserStore((state) => selectFaviconName(state, spaceId, url));
  return (
    <SiteIcon
      host={getDisplayHost(url)}
      imageUri={faviconName && favicons.getFaviconUri(faviconName)}
      size={size}
    />
  );
}
