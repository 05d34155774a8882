import ActionList from './ActionList';
import Sheet from './Sheet';
import SheetHeader from './SheetHeader';

/** A menu of `actions` (see `ActionList`) under `header`, or under `title` and `message`. */
export default function ActionSheet({ title, message, header, actions }) {
  return (
    <Sheet header={header ?? <SheetHeader title={title} message={message} />}>
      <ActionList actions={actions} />
    </Sheet>
  );
}
