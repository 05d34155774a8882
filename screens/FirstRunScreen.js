import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ScreenFooter from '../components/common/ScreenFooter';
import SpaceBadge from '../components/spaces/SpaceBadge';
import SpaceForm from '../components/spaces/SpaceForm';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { SPACE_COLORS, SPACE_ICON_NAMES } from '../constants/SpacePresets';
import useSpaceDraft from '../hooks/spaces/useSpaceDraft';
import { useBrowserStoreApi } from '../hooks/useBrowserStore';
import useContentInsets from '../hooks/useContentInsets';

/** Creates the first space. The navigator replaces this screen as soon as a space exists. */
export default function FirstRunScreen() {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { top, isLandscape } = useContentInsets();
  const draft = useSpaceDraft({
    name: t('firstRun.defaultName'),
    iconName: SPACE_ICON_NAMES[0],
    colorHex: SPACE_COLORS[0].hex,
    texture: 'dots'
  });

  function createFirstSpace() {
    const { spaces, actions } = store.getState();
    if (spaces.length === 0 && draft.validateDraft()) actions.createSpace(draft.fields);
  }

  const introduction = (
    <View style={styles.introduction}>
      <SpaceBadge space={draft.fields} size={isLandscape ? 48 : 76} />
      <AppText variant="title" style={[styles.text, styles.title]}>
        {t('firstRun.title')}
      </AppText>
      <AppText color="gradientText" style={[styles.text, styles.message]}>
        {t('firstRun.message')}
      </AppText>
    </View>
  );

  return (
    <SpaceScreen space={draft.fields} gradientHeight={isLandscape ? 130 : 380}>
      <View style={[styles.form, { paddingTop: isLandscape ? 0 : top }]}>
        <SpaceForm draft={draft} header={introduction} />
      </View>
      <ScreenFooter>
        <Button label={t('firstRun.start')} onPress={createFirstSpace} style={styles.button} />
      </ScreenFooter>
    </SpaceScreen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
  introduction: { alignItems: 'center', gap: 4, paddingTop: 10, paddingBottom: 16 },
  text: { textAlign: 'center' },
  title: { marginTop: 8 },
  message: { maxWidth: 310 },
  button: { flex: 1 }
});
