module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.SLATEBOOK_API_URL);
  if (api.env('production') && !apiUrl?.startsWith('https://')) {
    throw new Error('A release build requires SLATEBOOK_API_URL, the https:// address of the API.');
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['SLATEBOOK_API_URL'] }],
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // Must be last.
      'react-native-worklets/plugin',
    ],
  };
};
