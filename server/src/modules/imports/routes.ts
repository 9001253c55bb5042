import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {IntegerCursor} from '../../http/pagination.ts';
import {EventParams, NoContent, Page} from '../../http/schemaTypes.ts';
import {
  discardImport,
  getImport,
  requestCommit,
  requestPreview,
} from './imports.ts';
import {listImports} from './queries.ts';
import {listRows} from './rowQueries.ts';
import {
  ImportListItemSchema,
  ImportMappingSchema,
  ImportParams,
  ImportRowQuerySchema,
  ImportRowSchema,
  ImportSchema,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
  UploadQuerySchema,
} from './schemas.ts';
import {assertFileSize} from './storedFile.ts';
import {uploadFile} from './uploadFile.ts';

const config = {access: 'manage_settings'} as const;
const tags = ['console'];

/** Documents the body. Fastify has none to validate, since the handler streams it. */
const FileSchema = Type.Unknown({description: 'CSV text in UTF-8.'});

const uploadRoutes: Routes = async (app, {context: {pool}}) => {
  // The handler streams the raw request. Clients label CSV files with many media types.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.post(
    '/events/:eventId/imports',
    {
      config,
      schema: {
        operationId: 'uploadImport',
        summary: 'Upload a CSV file of tickets sold online',
        description: `The body is the file itself: at most ${MAX_ROW_COUNT} rows and ${MAX_FILE_MEGABYTES} MB.`,
        tags,
        params: EventParams,
        querystring: UploadQuerySchema,
        body: {content: {'text/csv': {schema: FileSchema}}},
        response: {201: ImportSchema},
      },
    },
    async ({actor, params, query, headers, raw}, reply) => {
      try {
        assertFileSize(Number(headers['content-length']));
        const importId = await uploadFile(pool, actor, params.eventId, {
          name: query.fileName,
          body: raw.iterator({destroyOnReturn: false}),
        });
        return reply.status(201).send(await getImport(pool, importId));
      } finally {
        // A browser reads the response only after it has sent the whole file.
        raw.resume();
      }
    },
  );
};

export const importRoutes: Routes = async (app, {context}) => {
  const {pool} = context;
  await app.register(uploadRoutes, {context});

  app.get(
    '/events/:eventId/imports',
    {
      config,
      schema: {
        operationId: 'listImports',
        summary: "List an event's imports, newest first",
        tags,
        params: EventParams,
        querystring: Type.Object({cursor: Type.Optional(IntegerCursor)}),
        response: {200: Page(ImportListItemSchema)},
      },
    },
    ({params, query}) => listImports(pool, params.eventId, query.cursor),
  );

  app.get(
    '/imports/:importId',
    {
      config,
      schema: {
        operationId: 'getImport',
        summary: 'Get an import with its progress and preview',
        tags,
        params: ImportParams,
        response: {200: ImportSchema},
      },
    },
    ({params}) => getImport(pool, params.importId),
  );

  app.get(
    '/imports/:importId/rows',
    {
      config,
      schema: {
        operationId: 'listImportRows',
        summary: 'List the previewed rows and their errors',
        tags,
        params: ImportParams,
        querystring: ImportRowQuerySchema,
        response: {200: Page(ImportRowSchema)},
      },
    },
    ({params, query}) => listRows(pool, params.importId, query),
  );

  app.post(
    '/imports/:importId/preview',
    {
      config,
      schema: {
        operationId: 'previewImport',
        summary: 'Set the column mapping and start checking every row',
        description: 'Poll the import until its status is not validating.',
        tags,
        params: ImportParams,
        body: ImportMappingSchema,
        response: {202: ImportSchema},
      },
    },
    async ({params, body}, reply) => {
      await requestPreview(pool, params.importId, body);
      return reply.status(202).send(await getImport(pool, params.importId));
    },
  );

  app.post(
    '/imports/:importId/commit',
    {
      config,
      schema: {
        operationId: 'commitImport',
        summary: 'Start creating the previewed orders, all or none',
        description:
          'Poll the import until its status is not committing. Repeating the request is safe.',
        tags,
        params: ImportParams,
        response: {202: ImportSchema},
      },
    },
    async ({actor, params}, reply) => {
      await requestCommit(pool, actor, params.importId);
      return reply.status(202).send(await getImport(pool, params.importId));
    },
  );

  app.delete(
    '/imports/:importId',
    {
      config,
      schema: {
        operationId: 'discardImport',
        summary: 'Discard an import that is not committed',
        tags,
        params: ImportParams,
        response: {204: NoContent},
      },
    },
    async ({params}, reply) => {
      await discardImport(pool, params.importId);
      return reply.status(204).send(null);
    },
  );
};
