import { useTranslation } from 'react-i18next';
import SpaceListSheet from '../../components/spaces/SpaceListSheet';
import { MAX_SPACE_COUNT } from '../../constants/Limits';
import { selectCurrentSpaceId, selectSpaceSequence } from '../../libs/store/Selectors';
import { useBrowserStoreApi } from '../useBrowserStore';
import useSheets from '../useSheets';
import useSpaceSwitch from './useSpaceSwitch';

/** Returns `requestNewSpace()`: it calls `onNewSpace`, or explains the limit of spaces. */
export function useNewSpaceRequest(onNewSpace) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { showChoice } = useSheets();

  return function requestNewSpace() {
    if (store.getState().spaces.length < MAX_SPACE_COUNT) {
      onNewSpace();
    } else {
      showChoice({
        iconName: 'albums',
        title: t('spacePicker.limitTitle'),
        message: t('spacePicker.limitMessage')
      });
    }
  };
}

/** Returns `showSpacePicker()`: every space, Private, "New space" and "Edit spaces". */
export default function useSpacePicker({ onNewSpace, onEditSpaces }) {
  const { t } = useTranslation();
  const store = useBrowserStoreApi();
  const { showSheet } = useSheets();
  const switchToSpace = useSpaceSwitch();
  const requestNewSpace = useNewSpaceRequest(onNewSpace);

  return async function showSpacePicker() {
    const state = store.getState();
    const spaceId = await showSheet(SpaceListSheet, {
      title: t('spacePicker.title'),
      spaces: selectSpaceSequence(state),
      selectedSpaceId: selectCurrentSpaceId(state),
      actions: [
        {
          label: t('spacePicker.newSpace'),
          iconName: 'add-circle-outline',
          onPress: requestNewSpace
        },
        {
          label: t('spacePicker.editSpaces'),
          iconName: 'color-palette-outline',
          hasDisclosure: true,
          onPress: onEditSpaces
        }
      ]
    });
    if (spaceId) switchToSpace(spaceId);
  };
}
