import { StyleSheet } from 'react-native';
import { usePresentedSheet } from '../../hooks/useSheets';
import Icon from './Icon';
import ListGroup from './ListGroup';
import ListRow from './ListRow';

function getTrailingIconName({ isSelected, hasDisclosure }) {
  if (isSelected) return 'checkmark';
  return hasDisclosure ? 'chevron-forward' : undefined;
}

/**
 * A group of rows inside a sheet. A row closes the sheet and then calls its `onPress`. An action is
 * `{ label, onPress, key?, iconName?, leading?, value?, isDestructive?, isSelected?,
 * hasDisclosure? }`. Falsy entries are skipped.
 */
export default function ActionList({ actions, separatorInset = 50 }) {
  const { closeSheet } = usePresentedSheet();
  const visibleActions = actions.filter(Boolean);
  const hasIcons = visibleActions.some((action) => action.iconName || action.leading);
  return (
    <ListGroup separatorInset={hasIcons ? separatorInset : 16}>
      {visibleActions.map((action) => (
        <ListRow
          key={action.key ?? action.label}
          title={action.label}
          titleColor={action.isDestructive ? 'danger' : 'text'}
          isMultiline
          value={action.value}
          leading={
            action.iconName ? (
              <Icon name={action.iconName} color={action.isDestructive ? 'danger' : 'accent'} />
            ) : (
              action.leading
            )
          }
          trailingIconName={getTrailingIconName(action)}
          aria-selected={action.isSelected}
          onPress={() => {
            closeSheet();
            action.onPress();
          }}
          style={styles.row}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 50 } });
