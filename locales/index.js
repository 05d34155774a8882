import browser from './en/browser.json';
import common from './en/common.json';
import manage from './en/manage.json';
import tabs from './en/tabs.json';

export const TRANSLATIONS = { en: { translation: { ...common, ...browser, ...tabs, ...manage } } };
