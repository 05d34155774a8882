import IconBadge from '../common/IconBadge';
import ThemeProvider from '../common/ThemeProvider';

/** The icon of `space` on its own accent color, whatever the surrounding theme. */
export default function SpaceBadge({ space, size, isRound }) {
  return (
    <ThemeProvider colorHex={space.colorHex}>
      <IconBadge
        iconName={space.iconName}
        size={size}
        isRound={isRound}
        color="onAccent"
        background="accent"
      />
    </ThemeProvider>
  );
}
