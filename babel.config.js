module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Inlines `@env` imports. A missing API_URL fails the build instead of the installed app.
    ['module:react-native-dotenv', { allowlist: ['API_URL'], allowUndefined: false, quiet: true }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must stay last.
    'react-native-worklets/plugin',
  ],
};
