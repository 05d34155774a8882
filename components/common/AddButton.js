import IconButton from './IconButton';

export default function AddButton(buttonProps) {
  return (
    <IconButton
      iconName="add"
      iconSize={26}
      color="onAccent"
      background="accent"
      {...buttonProps}
    />
  );
}
