import { screen } from '@testing-library/react-native';
import { pressButtons } from '../../support/controlSteps';
import { LOCKED_WORK, PERSONAL, WORK } from '../../support/managementFixtures';
import renderApp from '../../support/renderApp';

const MAIL_RULE = { host: 'mail.example.com', spaceId: PERSONAL.id };
const DOCS_RULE = { host: 'docs.example.com', spaceId: WORK.id };

async function openSiteRules(records) {
  const app = await renderApp({
    records: { spaces: [PERSONAL, WORK], siteRules: [MAIL_RULE, DOCS_RULE], ...records }
  });
  await pressButtons('Menu', 'Settings', /Site rules/);
  return app;
}

test('explains how to create the first rule', async () => {
  await openSiteRules({ siteRules: [] });
  expect(screen.getByText(/Always open this site in this space/)).toBeOnTheScreen();
});

test('lists the rules by host, each with its space', async () => {
  await openSiteRules();
  const texts = screen.getAllByText(/example\.com|Opens in/).map(({ props }) => props.children);
  expect(texts).toEqual([
    'docs.example.com',
    'Opens in Work',
    'mail.example.com',
    'Opens in Personal'
  ]);
});

test('removes a rule', async () => {
  const app = await openSiteRules();
  await pressButtons('Remove the rule for docs.example.com');
  expect(await app.readCollection('siteRules')).toEqual([MAIL_RULE]);
});

test('restores a removed rule on Undo', async () => {
  const app = await openSiteRules();
  await pressButtons('Remove the rule for docs.example.com', 'Undo');
  expect(await app.readCollection('siteRules')).toContainEqual(DOCS_RULE);
});

test('hides the rules of a locked space until it is unlocked', async () => {
  await openSiteRules({ spaces: [PERSONAL, LOCKED_WORK] });
  expect(screen.queryByText('docs.example.com')).toBeNull();
  await pressButtons(/Unlock to see its rules/);
  expect(screen.getByText('docs.example.com')).toBeOnTheScreen();
});
