const { buildSpace, buildTab } = require('../../dev/SampleRecords');

const ARTICLE_URL = 'https://fieldnotes.example.test/';
const LAB_URL = 'https://lab.example.test/';
const MAIL_URL = 'https://mail.example.test/';
const SHOP_URL = 'https://shop.example.test/';
const WIKI_URL = 'https://wiki.example.test/';

const SPACES = [
  { id: 'personal', name: 'Personal', colorHex: '#F2545B' },
  { id: 'work', name: 'Work', colorHex: '#5661F0', iconName: 'briefcase' },
  { id: 'hobbies', name: 'Hobbies', colorHex: '#1FAF7A', iconName: 'leaf' }
];

/**
 * Builds Personal, Work and Hobbies, as many as there are `activeTabs`. Each is a URL, the fields
 * of a tab, or null for a space without tabs.
 */
function buildRecords(...activeTabs) {
  const records = { spaces: [], tabs: [] };
  for (const [index, activeTab] of activeTabs.entries()) {
    const fields = typeof activeTab === 'string' ? { url: activeTab } : activeTab;
    const tab = fields && buildTab({ spaceId: SPACES[index].id, ...fields });
    records.spaces.push(buildSpace({ ...SPACES[index], activeTabId: tab?.id ?? null }));
    if (tab) records.tabs.push(tab);
  }
  return records;
}

module.exports = { ARTICLE_URL, LAB_URL, MAIL_URL, SHOP_URL, WIKI_URL, buildRecords };
