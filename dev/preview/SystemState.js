import { create } from 'zustand';

/** What the system draws around and over the app. */
export const useSystemState = create(() => ({
  barStyle: 'dark-content',
  dialogs: [],
  findText: null,
  isDisconnected: false
}));

const SHARE_SHEET_TITLE = 'Share';

let lastDialogId = 0;

/**
 * Shows `{ title, message, imageUri, fields, buttons, isSheet }` over the app. `buttons` maps a
 * result to its label. Resolves with `{ button, values }`; `values` holds the fields by name.
 */
export function showSystemDialog(dialog) {
  return new Promise((resolve) => {
    const id = ++lastDialogId;
    function closeDialog(result) {
      useSystemState.setState(({ dialogs }) => ({
        dialogs: dialogs.filter((item) => item.id !== id)
      }));
      resolve(result);
    }
    useSystemState.setState(({ dialogs }) => ({
      dialogs: [...dialogs, { buttons: { ok: 'OK' }, ...dialog, id, closeDialog }]
    }));
  });
}

/** Resolves with a File from the computer, or null. */
export async function showFilePicker() {
  const { button, values } = await showSystemDialog({
    title: 'Choose a file',
    isSheet: true,
    fields: [{ name: 'file', type: 'file', label: 'File' }],
    buttons: { cancel: 'Cancel', open: 'Open' }
  });
  return button === 'open' && values.file.name ? values.file : null;
}

/** `uri` is given for a file, which can then be saved to the computer. */
export async function showShareSheet(name, uri) {
  const buttons = uri ? { close: 'Close', save: 'Save to Files' } : { close: 'Close' };
  const { button } = await showSystemDialog({
    title: SHARE_SHEET_TITLE,
    message: name,
    isSheet: true,
    buttons
  });
  if (button === 'save') {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  }
}

export function dismissShareSheet() {
  const { dialogs } = useSystemState.getState();
  dialogs.find(({ title }) => title === SHARE_SHEET_TITLE)?.closeDialog({ button: 'close' });
}
