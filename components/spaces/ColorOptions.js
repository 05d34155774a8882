import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE_COLORS } from '../../constants/SpacePresets';
import Icon from '../common/Icon';
import OptionGrid from '../common/OptionGrid';
import SelectionRing from '../common/SelectionRing';

const SWATCH_SIZE = 42;

function renderSwatch({ value }, isSelected) {
  return (
    <SelectionRing isSelected={isSelected} radius={SWATCH_SIZE / 2} colorHex={value}>
      <View style={[styles.swatch, { backgroundColor: value }]}>
        {isSelected && <Icon name="checkmark" color="onAccent" />}
      </View>
    </SelectionRing>
  );
}

export default function ColorOptions({ colorHex, onSelect }) {
  const { t } = useTranslation();
  return (
    <OptionGrid
      label={t('spaceForm.color')}
      options={SPACE_COLORS.map(({ name, hex }) => ({
        value: hex,
        label: t(`spaceColor.${name}`)
      }))}
      selectedValue={colorHex}
      onSelect={onSelect}
      renderOption={renderSwatch}
      columnCount={6}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: 2 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center'
  }
});
