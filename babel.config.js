const HTTPS_URL_PATTERN = /^https:\/\/[^\s/]+/;

module.exports = api => {
  const apiUrl = process.env.API_URL ?? '';
  if (api.env('production') && !HTTPS_URL_PATTERN.test(apiUrl.trim())) {
    throw new Error(
      `A release build requires an https:// URL in API_URL (environment or .env); got "${apiUrl}".`,
    );
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // Zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      ['transform-inline-environment-variables', {include: ['API_URL']}],
    ],
  };
};
