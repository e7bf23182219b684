const ABSENT_MESSAGE = 'Hermes does not implement this API.';
const OFFLINE_MESSAGE = 'The app makes no network request.';

/** Bans APIs that pass in Node and Chromium but must not reach the phone. */
export const hermesConfig = {
  files: ['src/**/*.{ts,tsx}'],
  ignores: ['**/__tests__/**'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...[
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'structuredClone',
        'TextDecoder',
        'WebAssembly',
        'window',
      ].map((name) => ({ message: ABSENT_MESSAGE, name })),
      ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
        message: OFFLINE_MESSAGE,
        name,
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        { property: 'toBase64' },
        { property: 'toSorted' },
        { object: 'Intl', property: 'ListFormat' },
        { object: 'Intl', property: 'PluralRules' },
        { object: 'Intl', property: 'RelativeTimeFormat' },
        { object: 'Intl', property: 'Segmenter' },
        { object: 'Map', property: 'groupBy' },
        { object: 'Object', property: 'groupBy' },
      ].map((api) => ({ ...api, message: ABSENT_MESSAGE })),
    ],
  },
};
