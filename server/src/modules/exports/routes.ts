import {Readable} from 'node:stream';
import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {ProblemError} from '../../http/problem.ts';
import {EventParams} from '../../http/schemaTypes.ts';
import {generateToken, hashToken} from '../../utils/codes.ts';
import {hasPermission} from '../auth/permissions.ts';
import {assertValidPeriod} from '../reports/period.ts';
import {consumeExportLink, insertExportLink} from './linkQueries.ts';
import {
  DownloadQuerySchema,
  ExportLinkSchema,
  ExportRequestSchema,
} from './schemas.ts';
import {createFileName, writeCsv} from './writeCsv.ts';

const DOWNLOAD_PATH = '/exports';

const CsvResponse = {
  description: 'UTF-8 with a byte order mark.',
  content: {'text/csv': {schema: Type.Unsafe<Readable>({type: 'string'})}},
};

export const exportRoutes: Routes = async (app, {context: {pool}}) => {
  app.post(
    '/events/:eventId/exports',
    {
      config: {access: 'view_reports'},
      schema: {
        operationId: 'createExportLink',
        summary: 'Create a link that downloads a CSV export',
        description:
          'The link works once, within a minute, without a bearer header, so a browser can stream it to disk.',
        tags: ['console'],
        params: EventParams,
        body: ExportRequestSchema,
        response: {201: ExportLinkSchema},
      },
    },
    async ({actor, params, body}, reply) => {
      assertValidPeriod(body);
      const token = generateToken();
      await insertExportLink(
        pool,
        hashToken(token),
        actor.authSessionId,
        params.eventId,
        body,
      );
      return reply.status(201).send({url: `${DOWNLOAD_PATH}?token=${token}`});
    },
  );

  app.get(
    DOWNLOAD_PATH,
    {
      config: {access: 'public'},
      // A HEAD request would consume the link.
      exposeHeadRoute: false,
      schema: {
        operationId: 'downloadExport',
        summary: 'Download the CSV file of an export link',
        tags: ['console'],
        querystring: DownloadQuerySchema,
        response: {200: CsvResponse},
      },
    },
    async ({query}, reply) => {
      const link = await consumeExportLink(pool, hashToken(query.token));
      if (!link || !hasPermission(link.role, 'view_reports')) {
        throw new ProblemError(
          'not_found',
          'token is unknown, used or expired.',
          {field: 'token'},
        );
      }
      return reply
        .type('text/csv; charset=utf-8')
        .header(
          'content-disposition',
          `attachment; filename="${createFileName(link)}"`,
        )
        .send(Readable.from(writeCsv(pool, link), {objectMode: false}));
    },
  );
};
