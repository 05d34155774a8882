/** Import first: removes the Intl constructors that Hermes lacks, before any polyfill loads. */
const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

Object.getOwnPropertyNames(Intl)
  .filter((name) => !HERMES_INTL_NAMES.includes(name))
  .forEach((name) => Reflect.deleteProperty(Intl, name));
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
