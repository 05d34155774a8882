import '../support/restrictIntl';
import { screen } from '@testing-library/react-native';
import { buildFavorite } from '../../dev/SampleRecords';
import { pressButtons } from '../support/controlSteps';
import { buildTabs, buildTitledTab, getTimestamp, launchWithRecords } from '../support/listSteps';
import renderApp from '../support/renderApp';

test.each([
  [['de-AT', 'en-US'], 'Erstelle deinen ersten Bereich'],
  [['es-419'], 'Crea tu primer espacio'],
  [['fr-CA'], 'Créez votre premier espace'],
  [['zh-Hans-JP', 'ja-JP', 'en-US'], '最初のスペースを作成'],
  [['en-GB', 'de-DE'], 'Create your first space']
])('uses the first supported language of %j', async (languageTags, expectedTitle) => {
  await renderApp({ languageTags });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('falls back to English when no language is supported', async () => {
  await renderApp({ languageTags: ['pt-BR', 'ko-KR'] });
  expect(screen.getByText('Create your first space')).toBeOnTheScreen();
});

test.each([
  ['de', 0, '0 Tabs'],
  ['de', 1, '1 Tab'],
  ['fr', 0, '0 onglet'],
  ['fr', 2, '2 onglets'],
  ['ja', 1, '1個のタブ']
])('counts tabs by the plural rules of %s: %i', async (language, tabCount, expectedText) => {
  await launchWithRecords({ tabs: buildTabs(tabCount) }, { languageTags: [language] });
  await pressButtons(/^(Tabs|Onglets|タブ)\s?[:：]/);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('groups the digits of a count as the language does', async () => {
  const favorites = Array.from({ length: 1001 }, (_, index) =>
    buildFavorite({ id: `favorite-${index}`, url: `https://example.com/${index}`, order: index })
  );
  await launchWithRecords({ favorites }, { languageTags: ['de-DE'] });
  await pressButtons('Favoriten bearbeiten');
  expect(screen.getByText(/ 1\.001( Favoriten)?$/)).toBeOnTheScreen();
});

test.each([
  ['de', /^Tabs:/, 'Archiv · 1', 'Freitag, 8. Januar'],
  ['ja', /^タブ：/, 'アーカイブ · 1', '1月8日 金曜日']
])('writes the dates of the Archive in %s', async (language, tabsName, linkName, expectedDate) => {
  const tabs = [buildTitledTab('Weather', { archivedAt: getTimestamp(48) })];
  await launchWithRecords({ tabs }, { languageTags: [language] });
  await pressButtons(tabsName, linkName);
  expect(screen.getByText(expectedDate)).toBeOnTheScreen();
});
