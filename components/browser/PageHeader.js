import { getDisplayHost } from '../../libs/domain/WebUrl';
import SheetHeader from '../common/SheetHeader';
import Favicon from './Favicon';

/** The favicon, title and host of a page, as the header of a sheet. */
export default function PageHeader({ spaceId, url, title, trailing }) {
  const host = getDisplayHost(url);
  return (
    <SheetHeader
      title={title || host}
      message={title ? host : undefined}
      leading={<Favicon spaceId={spaceId} url={url} />}
      trailing={trailing}
    />
  );
}
