import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import KeyboardSpacer from '../components/common/KeyboardSpacer';
import ScreenHeader from '../components/common/ScreenHeader';
import LockedPanel from '../components/spaces/LockedPanel';
import SpaceEditorHeader from '../components/spaces/SpaceEditorHeader';
import SpaceForm from '../components/spaces/SpaceForm';
import SpaceManagementRows from '../components/spaces/SpaceManagementRows';
import SpaceScreen from '../components/spaces/SpaceScreen';
import TextureOptions from '../components/spaces/TextureOptions';
import { ROUTES } from '../constants/Routes';
import { SPACE_ICON_NAMES, SPACE_TEXTURES } from '../constants/SpacePresets';
import useSpaceDraft from '../hooks/spaces/useSpaceDraft';
import useBrowserStore, { useActions } from '../hooks/useBrowserStore';
import useContentInsets from '../hooks/useContentInsets';
import useSheets from '../hooks/useSheets';
import useToast from '../hooks/useToast';
import { getDistinctColor } from '../libs/domain/SpaceColor';
import { selectIsSpaceLocked, selectSpace } from '../libs/store/Selectors';

function buildDefaultFields(spaces) {
  return {
    name: '',
    iconName: SPACE_ICON_NAMES.find((name) => spaces.every((space) => space.iconName !== name)),
    colorHex: getDistinctColor(spaces),
    texture: SPACE_TEXTURES[0]
  };
}

/** Edits the space `route.params.spaceId`, or creates a space when that is absent. */
export default function SpaceEditorScreen({ navigation, route }) {
  const spaceId = route.params?.spaceId;
  const { t } = useTranslation();
  const { createSpace, updateSpace } = useActions();
  const { showToast } = useToast();
  const { isLandscape } = useContentInsets();
  const spaces = useBrowserStore((state) => state.spaces);
  const space = useBrowserStore((state) => selectSpace(state, spaceId));
  const isLocked = useBrowserStore((state) => selectIsSpaceLocked(state, spaceId));
  const draft = useSpaceDraft(space ?? buildDefaultFields(spaces));
  const { confirmAction } = useSheets();
  const isFinishedRef = useRef(false);

  function confirmDiscard() {
    return confirmAction({
      colorHex: draft.fields.colorHex,
      isDestructive: true,
      iconName: 'create',
      title: t('spaceEditor.discardTitle'),
      message: t('spaceEditor.discardMessage'),
      confirmLabel: t('spaceEditor.discard'),
      cancelLabel: t('spaceEditor.keepEditing')
    });
  }

  usePreventRemove(draft.hasChanges, async ({ data }) => {
    if (isFinishedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function finishEditing() {
    isFinishedRef.current = true;
    if (spaceId) navigation.goBack();
    else navigation.popTo(ROUTES.browser);
  }

  function saveSpace() {
    if (isFinishedRef.current || !draft.validateDraft()) return;
    const { error } = spaceId ? updateSpace(spaceId, draft.fields) : createSpace(draft.fields);
    if (error) showToast({ message: t(`refusal.${error}`) });
    else finishEditing();
  }

  if (isLocked) {
    return (
      <SpaceScreen space={space}>
        <ScreenHeader onBack={() => navigation.goBack()} />
        <LockedPanel space={space} />
      </SpaceScreen>
    );
  }

  return (
    <SpaceScreen space={draft.fields} gradientHeight={isLandscape ? 150 : 280}>
      <SpaceEditorHeader
        title={spaceId ? t('spaceEditor.editTitle') : t('spacePicker.newSpace')}
        space={draft.fields}
        onBack={() => navigation.goBack()}
      >
        <Button
          label={spaceId ? t('common.save') : t('spaceEditor.create')}
          variant="header"
          onPress={saveSpace}
        />
      </SpaceEditorHeader>
      <SpaceForm draft={draft}>
        <TextureOptions
          texture={draft.fields.texture}
          onSelect={(texture) => draft.updateFields({ texture })}
        />
        {space && (
          <SpaceManagementRows
            space={space}
            colorHex={draft.fields.colorHex}
            onReorder={() => navigation.popTo(ROUTES.spaces)}
            onDeleted={finishEditing}
          />
        )}
        <KeyboardSpacer />
      </SpaceForm>
    </SpaceScreen>
  );
}
