import { showFilePicker, showSystemDialog } from './SystemState';

function readBase64(file) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.readAsDataURL(file);
  });
}

/** The native prompts of one web view. `getLabels()` returns its `dialogLabels` prop. */
export function createViewPrompts(getLabels) {
  return {
    async showPageDialog({ type, host, message, defaultValue }) {
      const { ok, cancel } = getLabels();
      const { button, values } = await showSystemDialog({
        title: host,
        message,
        fields: type === 'prompt' ? [{ name: 'text', defaultValue }] : [],
        buttons: type === 'alert' ? { ok } : { cancel, ok }
      });
      return button === 'ok' ? (values.text ?? '') : null;
    },
    async requestCredentials(host) {
      const { cancel, signIn, signInMessage, userName, password } = getLabels();
      const { button, values } = await showSystemDialog({
        title: host,
        message: signInMessage,
        fields: [
          { name: 'username', label: userName },
          { name: 'password', label: password, type: 'password' }
        ],
        buttons: { cancel, signIn }
      });
      return button === 'signIn' ? values : null;
    },
    async chooseUploadFile() {
      const file = await showFilePicker();
      return file && { name: file.name, mimeType: file.type, base64: await readBase64(file) };
    }
  };
}
