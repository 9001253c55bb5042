/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generatedApi.ts',
  exportName: 'generatedApi',
  prettierConfigFile: './.prettierrc.json',
  useUnknown: true,
  encodePathParams: true,
  filterEndpoints: (_name, {operation}) => !operation.tags?.includes('console'),
  // Quotes are POST requests without side effects, so they are cached as queries.
  endpointOverrides: [{pattern: /quote/i, type: 'query'}],
};
