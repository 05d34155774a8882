import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/Tokens';
import useTheme from '../../hooks/useTheme';
import PressableScale from './PressableScale';
import SectionLabel from './SectionLabel';

/**
 * A labelled card of radio buttons. An option is `{ value, label }`, and
 * `renderOption(option, isSelected)` draws it.
 */
export default function OptionGrid({
  label,
  options,
  selectedValue,
  onSelect,
  renderOption,
  columnCount = options.length,
  style
}) {
  const theme = useTheme();
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.grid, { backgroundColor: theme.surface }, style]}
      >
        {options.map((option) => (
          <PressableScale
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
            // Rounded down, so that rounding to pixels never wraps the last column.
            style={[styles.option, { width: `${Math.floor(1000 / columnCount - 1) / 10}%` }]}
          >
            {renderOption(option, option.value === selectedValue)}
          </PressableScale>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    padding: 8,
    borderRadius: RADII.group
  },
  option: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center' }
});
