const { randomUUID } = require('node:crypto');
const fs = require('node:fs/promises');

async function answerDialog(view, dialog) {
  if (dialog.type() === 'beforeunload') return dialog.accept();
  const request = {
    type: dialog.type(),
    host: new URL(view.page.url()).host,
    message: dialog.message(),
    defaultValue: dialog.defaultValue()
  };
  const text = view.props.isActive ? await view.callClient('showPageDialog', request) : null;
  return text === null ? dialog.dismiss() : dialog.accept(text);
}

async function chooseFile(view, fileChooser) {
  const file = await view.callClient('chooseUploadFile');
  if (!file) return;
  const { name, mimeType, base64 } = file;
  await fileChooser.setFiles({ name, mimeType, buffer: Buffer.from(base64, 'base64') });
}

async function saveDownload(view, download, downloads) {
  const downloadIdentifier = randomUUID();
  const fileName = download.suggestedFilename();
  const emitState = (state, fields) =>
    view.emitEvent('onDownload', { downloadIdentifier, state, fileName, ...fields });
  const cancelDownload = () => download.cancel().catch(() => {});

  emitState('started');
  view.reportEnd();
  view.page.once('close', cancelDownload);
  const description = await download.failure();
  view.page.off('close', cancelDownload);
  if (description) return emitState('failed', { description });

  const fileUri = `file:///downloads/${downloadIdentifier}/${encodeURIComponent(fileName)}`;
  downloads.set(fileUri, { fileName, base64: await fs.readFile(await download.path(), 'base64') });
  emitState('finished', { fileUri });
  await download.delete();
}

/** Forwards the page's dialogs, file pickers and downloads. Finished files go into `downloads`. */
function handlePagePrompts(view, downloads) {
  const { page } = view;
  const reportError = (error) => page.isClosed() || console.warn(error);
  page.on('dialog', (dialog) => answerDialog(view, dialog).catch(reportError));
  page.on('filechooser', (fileChooser) => chooseFile(view, fileChooser).catch(reportError));
  page.on('download', (download) => saveDownload(view, download, downloads).catch(reportError));
}

module.exports = { handlePagePrompts };
