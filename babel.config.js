const path = require('node:path');

module.exports = (api) => ({
  overrides: [
    {
      // Jest has a single runtime, so the libraries' worklets need no transform there.
      exclude: api.env('test') ? /node_modules/ : undefined,
      plugins: ['react-native-worklets/plugin'],
    },
  ],
  plugins: [
    [
      'module-resolver',
      {
        alias: { '@': path.join(__dirname, 'src') },
        extensions: ['.ts', '.tsx'],
      },
    ],
    // Required by zod 4.
    '@babel/plugin-transform-export-namespace-from',
  ],
  presets: ['module:@react-native/babel-preset'],
});
