import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import Icon from '../components/common/Icon';
import ReorderableGrid from '../components/common/ReorderableGrid';
import ScreenFooter from '../components/common/ScreenFooter';
import ScreenHeader from '../components/common/ScreenHeader';
import ReorderableSpaceRow from '../components/spaces/ReorderableSpaceRow';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { ROUTES } from '../constants/Routes';
import { PRIVATE_ICON_NAME } from '../constants/SpacePresets';
import useReorderActions from '../hooks/lists/useReorderActions';
import { useNewSpaceRequest } from '../hooks/spaces/useSpacePicker';
import useSpaceUnlock from '../hooks/spaces/useSpaceUnlock';
import useBrowserStore, { useActions } from '../hooks/useBrowserStore';
import useExclusiveTask from '../hooks/useExclusiveTask';
import useServices from '../hooks/useServices';
import { selectCurrentSpace } from '../libs/store/Selectors';

export default function SpacesScreen({ navigation }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const currentSpace = useBrowserStore(selectCurrentSpace);
  const spaces = useBrowserStore((state) => state.spaces);
  const { moveRecord, getReorderActions } = useReorderActions(useActions().reorderSpaces);
  const ensureUnlocked = useSpaceUnlock();
  const runExclusively = useExclusiveTask();
  const requestNewSpace = useNewSpaceRequest(() => navigation.navigate(ROUTES.spaceEditor));

  function editSpace(spaceId) {
    return runExclusively(async () => {
      if (await ensureUnlocked(spaceId)) navigation.navigate(ROUTES.spaceEditor, { spaceId });
    });
  }

  return (
    <SpaceScreen space={currentSpace}>
      <ScreenHeader
        title={t('spacePicker.title')}
        subtitle={t('spaces.subtitle')}
        onBack={() => navigation.goBack()}
      />
      <ReorderableGrid
        data={spaces}
        renderItem={({ item, index }) => (
          <ReorderableSpaceRow
            space={item}
            reorderActions={getReorderActions(spaces, index)}
            onEdit={() => editSpace(item.id)}
          />
        )}
        rowGap={8}
        customHandle
        dragActivationDelay={0}
        activeItemScale={1.03}
        overDrag="vertical"
        onDragStart={() => haptics.playLightImpact()}
        onDragEnd={({ fromIndex, toIndex }) => moveRecord(spaces, fromIndex, toIndex)}
        header={<View style={styles.topMargin} />}
        footer={
          <View style={styles.note}>
            <Icon name={PRIVATE_ICON_NAME} size={16} color="gradientText" />
            <AppText variant="subtitle" color="gradientText" isControlLabel style={styles.noteText}>
              {t('spaces.privateNote')}
            </AppText>
          </View>
        }
      />
      <ScreenFooter>
        <Button label={t('spacePicker.newSpace')} onPress={requestNewSpace} style={styles.button} />
      </ScreenFooter>
    </SpaceScreen>
  );
}

const styles = StyleSheet.create({
  topMargin: { height: 6 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 16
  },
  noteText: { flexShrink: 1 },
  button: { flex: 1 }
});
