// Makes Node as bare as Hermes, so that the app works here only if its polyfills do.
for (const name of [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
])
  Reflect.deleteProperty(Intl, name);
Reflect.deleteProperty(Array.prototype, 'toSorted');

// The phone has no signal unless a test answers for the server.
globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
globalThis.XMLHttpRequest = class {
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  abort = jest.fn();
};
