import { screen } from '@testing-library/react-native';
import { NEWS_URL, pressMenuItem, renderLoadedPage, swipeBar } from '../../support/browserSteps';
import { pressButton, queryButton } from '../../support/controlSteps';

const STATEMENT = { url: 'https://bank.example.com/statement', fileName: 'Statement.pdf' };

async function renderDownload() {
  const { app, view } = await renderLoadedPage();
  return { app, download: await view.startDownload(STATEMENT) };
}

describe('a download', () => {
  test('shows its file name while it runs', async () => {
    await renderDownload();
    expect(screen.getByText('Statement.pdf')).toBeOnTheScreen();
    expect(screen.getByText('Downloading…')).toBeOnTheScreen();
  });

  test('ends in the share sheet and is then deleted', async () => {
    const { app, download } = await renderDownload();
    await download.finish();
    expect(app.calls.slice(-2)).toEqual([
      { name: 'files.shareDownload', parameters: [download.fileUri] },
      { name: 'files.deleteDownload', parameters: [download.fileUri] }
    ]);
  });

  test('shows that it failed', async () => {
    const { download } = await renderDownload();
    await download.fail();
    expect(screen.getByText('Download failed')).toBeOnTheScreen();
  });

  test('waits in its own space if it finishes while another is shown', async () => {
    const { app, download } = await renderDownload();
    await swipeBar(app, 0.4);
    await download.finish();
    expect(screen.queryByText('Statement.pdf')).toBeNull();
    await swipeBar(app, -0.4);
    await pressButton(/^Statement\.pdf/);
    expect(app.getCalls('files.shareDownload')).toEqual([[download.fileUri]]);
  });

  test('stays available if the share sheet cannot open', async () => {
    const { app, download } = await renderDownload();
    app.setCallFailing('files.shareDownload', true);
    await download.finish();
    expect(queryButton(/^Statement\.pdf/)).toBeOnTheScreen();
  });

  test('closes the preview that was opened only for it', async () => {
    const { app, view } = await renderLoadedPage();
    await view.openWindow(STATEMENT.url);
    const download = await app.getActiveWebView().startDownload(STATEMENT);
    await download.finish();
    await app.finishAnimations();
    expect(app.listWebViews()).toEqual([view]);
  });

  test('that was left behind is deleted at launch', async () => {
    const { app } = await renderLoadedPage();
    expect(app.getCalls('files.clearTemporaryFiles')).toHaveLength(1);
  });
});

test('Share sends the current URL', async () => {
  const { app } = await renderLoadedPage();
  await pressMenuItem('Share');
  expect(app.getCalls('sharing.shareUrl')).toEqual([[NEWS_URL]]);
});

describe('a link to another app', () => {
  const MAIL_URL = 'mailto:desk@example.com';

  test('opens only after the user agrees', async () => {
    const { app, view } = await renderLoadedPage();
    await view.requestNavigation(MAIL_URL);
    expect(app.getCalls('linking.openUrl')).toEqual([]);
    await pressButton('Continue');
    expect(app.getCalls('linking.openUrl')).toEqual([[MAIL_URL]]);
  });

  test('says when no app handles it', async () => {
    const { app, view } = await renderLoadedPage();
    app.setCallFailing('linking.openUrl', true);
    await view.requestNavigation('maps://somewhere');
    await pressButton('Continue');
    expect(screen.getByText('No app on this iPhone can open that link')).toBeOnTheScreen();
  });

  test('is ignored from a subframe', async () => {
    const { view } = await renderLoadedPage();
    await view.requestNavigation(MAIL_URL, { isTopFrame: false });
    expect(queryButton('Continue')).toBeNull();
  });

  test('is ignored from a hidden tab', async () => {
    const { app, view } = await renderLoadedPage();
    await swipeBar(app, 0.4);
    await view.requestNavigation(MAIL_URL);
    expect(queryButton('Continue')).toBeNull();
  });
});
