import { Pressable, StyleSheet, View } from 'react-native';
import { ROW_MIN_HEIGHT, SCREEN_MARGIN } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';
import AppText from './AppText';
import Icon from './Icon';

/**
 * A row of a grouped list. `leading`, `value` and the `trailing` props are part of its button;
 * `control` is a separate control after it. `title` and `subtitle` may hold nested text. Without
 * `onPress` the row is static text.
 */
export default function ListRow({
  title,
  subtitle,
  subtitleEllipsizeMode,
  label,
  leading,
  value,
  trailing,
  trailingIconName,
  control,
  titleColor = 'text',
  isMultiline = false,
  isHighlighted = false,
  onPress,
  style,
  ...pressableProps
}) {
  const theme = useTheme();
  const lineCount = isMultiline ? undefined : 1;
  return (
    <View style={[styles.row, { backgroundColor: isHighlighted ? theme.fill : theme.surface }]}>
      <Pressable
        role={onPress ? 'button' : undefined}
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [
          styles.content,
          control && styles.contentBeforeControl,
          pressed && onPress && { backgroundColor: theme.separator },
          style
        ]}
        {...pressableProps}
      >
        {leading}
        <View style={styles.text}>
          <AppText
            color={titleColor}
            weight={isHighlighted ? 'semibold' : undefined}
            numberOfLines={lineCount}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="subtitle"
              color="secondaryText"
              numberOfLines={lineCount}
              ellipsizeMode={subtitleEllipsizeMode}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value !== undefined && (
          <AppText color="secondaryText" numberOfLines={1} isControlLabel style={styles.value}>
            {value}
          </AppText>
        )}
        {trailing}
        {trailingIconName && (
          <Icon
            name={trailingIconName}
            size={18}
            color={trailingIconName === 'checkmark' ? 'accent' : 'secondaryText'}
          />
        )}
      </Pressable>
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: ROW_MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 8
  },
  contentBeforeControl: { paddingRight: 4 },
  text: { flex: 1 },
  value: { maxWidth: '45%', fontSize: 15 },
  control: { paddingRight: 6 }
});
