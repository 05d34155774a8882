import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useSpaceManagement from '../../hooks/spaces/useSpaceManagement';
import useBrowserStore from '../../hooks/useBrowserStore';
import IconBadge from '../common/IconBadge';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SwitchRow from '../common/SwitchRow';

/** The rows that lock, reorder, sign out of and delete a saved `space`. `colorHex` tints sheets. */
export default function SpaceManagementRows({ space, colorHex, onReorder, onDeleted }) {
  const { t } = useTranslation();
  const isLastSpace = useBrowserStore((state) => state.spaces.length === 1);
  const { changeLock, confirmSignOut, confirmDeletion } = useSpaceManagement(space, colorHex);

  async function deleteSpace() {
    if (await confirmDeletion()) onDeleted();
  }

  return (
    <View style={styles.groups}>
      <ListGroup>
        <SwitchRow
          title={t('spaceEditor.lock')}
          subtitle={t('spaceEditor.lockDetail')}
          isMultiline
          leading={<IconBadge iconName="lock-closed" />}
          isOn={space.requiresAuthentication}
          onChange={changeLock}
        />
        {!isLastSpace && (
          <ListRow
            title={t('spaceEditor.reorder')}
            isMultiline
            leading={<IconBadge iconName="swap-vertical" />}
            trailingIconName="chevron-forward"
            onPress={onReorder}
          />
        )}
      </ListGroup>
      <ListGroup>
        <ListRow
          title={t('spaceEditor.signOut')}
          titleColor="danger"
          isMultiline
          leading={<IconBadge iconName="log-out-outline" color="danger" background="background" />}
          onPress={confirmSignOut}
        />
        <ListRow
          title={t('spaceEditor.delete')}
          subtitle={isLastSpace ? t('spaceEditor.lastSpace') : undefined}
          titleColor={isLastSpace ? 'secondaryText' : 'danger'}
          isMultiline
          leading={
            <IconBadge
              iconName="trash-outline"
              color={isLastSpace ? 'secondaryText' : 'danger'}
              background="background"
            />
          }
          disabled={isLastSpace}
          onPress={deleteSpace}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: 16, marginTop: 20 }
});
