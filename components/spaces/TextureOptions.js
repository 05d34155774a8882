import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE_TEXTURES } from '../../constants/SpacePresets';
import AppText from '../common/AppText';
import GradientFill from '../common/GradientFill';
import OptionGrid from '../common/OptionGrid';
import SelectionRing from '../common/SelectionRing';

const SAMPLE_RADIUS = 14;

function renderSample({ value, label }, isSelected) {
  return (
    <>
      <SelectionRing isSelected={isSelected} radius={SAMPLE_RADIUS} style={styles.ring}>
        <View style={styles.sample}>
          <GradientFill texture={value} />
        </View>
      </SelectionRing>
      <AppText variant="caption" weight="semibold" numberOfLines={1} isControlLabel>
        {label}
      </AppText>
    </>
  );
}

export default function TextureOptions({ texture, onSelect }) {
  const { t } = useTranslation();
  return (
    <OptionGrid
      label={t('spaceForm.texture')}
      options={SPACE_TEXTURES.map((name) => ({ value: name, label: t(`spaceTexture.${name}`) }))}
      selectedValue={texture}
      onSelect={onSelect}
      renderOption={renderSample}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: 0, backgroundColor: 'transparent' },
  ring: { alignSelf: 'stretch', marginBottom: 2 },
  sample: { height: 52, borderRadius: SAMPLE_RADIUS, overflow: 'hidden' }
});
