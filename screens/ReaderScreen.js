import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../components/common/Button';
import ScreenFooter from '../components/common/ScreenFooter';
import TextSizeStepper from '../components/menu/TextSizeStepper';
import ReaderPage from '../components/page/ReaderPage';
import SpaceScreen from '../components/spaces/SpaceScreen';
import { RADII, SHADOWS } from '../constants/Tokens';
import useBrowserLayout from '../hooks/browser/useBrowserLayout';
import usePageOpener from '../hooks/browser/usePageOpener';
import useBrowserStore, { useActions } from '../hooks/useBrowserStore';
import useRuntime from '../hooks/useRuntime';
import useTheme from '../hooks/useTheme';
import { selectCurrentSpace } from '../libs/store/Selectors';

export default function ReaderScreen({ navigation, route }) {
  const { article, url, spaceId } = route.params;
  const { t } = useTranslation();
  const theme = useTheme();
  const { pagePool } = useRuntime();
  const { updateSettings } = useActions();
  const { openInCurrentTab } = usePageOpener();
  const { stripHeight, sideInset, gradientHeight } = useBrowserLayout();
  const space = useBrowserStore(selectCurrentSpace);
  const storedTextSize = useBrowserStore((state) => state.settings.readerTextSizePercentage);
  const [textSizePercentage, setTextSizePercentage] = useState(storedTextSize);
  const isOwnSpaceCurrent = space.id === spaceId;

  useEffect(() => {
    pagePool.setReaderOpen(true);
    return () => pagePool.setReaderOpen(false);
  }, [pagePool]);

  // The article must never load with the data store of another space.
  useEffect(() => {
    if (!isOwnSpaceCurrent && navigation.isFocused()) navigation.goBack();
  }, [isOwnSpaceCurrent, navigation]);

  function changeTextSize(percentage) {
    setTextSizePercentage(percentage);
    if (!space.isPrivate) updateSettings({ readerTextSizePercentage: percentage });
  }

  function openLink(linkUrl) {
    openInCurrentTab(linkUrl);
    navigation.goBack();
  }

  return (
    <SpaceScreen space={space} gradientHeight={gradientHeight}>
      <View style={[styles.page, { marginTop: stripHeight, marginHorizontal: sideInset }]}>
        {isOwnSpaceCurrent && (
          <ReaderPage
            space={space}
            article={article}
            url={url}
            textSizePercentage={textSizePercentage}
            onOpenLink={openLink}
            onTerminate={() => navigation.isFocused() && navigation.goBack()}
          />
        )}
      </View>
      <ScreenFooter>
        <View style={[styles.stepper, { backgroundColor: theme.surface }]}>
          <TextSizeStepper percentage={textSizePercentage} onChange={changeTextSize} />
        </View>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </SpaceScreen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.page,
    borderTopRightRadius: RADII.page
  },
  stepper: { marginRight: 'auto', padding: 4, borderRadius: RADII.capsule, boxShadow: SHADOWS.card }
});
