import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE_ICON_NAMES } from '../../constants/SpacePresets';
import { MIN_TOUCH_SIZE } from '../../constants/Tokens';
import IconBadge from '../common/IconBadge';
import OptionGrid from '../common/OptionGrid';

function renderIcon({ value }, isSelected) {
  return (
    <IconBadge
      iconName={value}
      size={MIN_TOUCH_SIZE}
      color={isSelected ? 'onAccent' : 'secondaryText'}
      background={isSelected ? 'accent' : 'background'}
    />
  );
}

export default function IconOptions({ iconName, onSelect }) {
  const { t } = useTranslation();
  return (
    <OptionGrid
      label={t('spaceForm.icon')}
      options={SPACE_ICON_NAMES.map((name) => ({ value: name, label: t(`spaceIcon.${name}`) }))}
      selectedValue={iconName}
      onSelect={onSelect}
      renderOption={renderIcon}
      columnCount={6}
      style={styles.grid}
    />
  );
}

const styles = StyleSheet.create({ grid: { rowGap: 8, paddingVertical: 12 } });
