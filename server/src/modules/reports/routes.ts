import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {EventParams, OrganizationParams, Page} from '../../http/schemaTypes.ts';
import {applyEventTimezone} from '../catalog/eventTimezone.ts';
import {TIMEZONE_DESCRIPTION} from '../catalog/schemas.ts';
import {listAuditEntries, listAuditOperators} from './auditQueries.ts';
import {assertValidPeriod} from './period.ts';
import {getSalesReport} from './salesReport.ts';
import {
  AuditLogEntrySchema,
  AuditQuerySchema,
  ReportQuerySchema,
  SalesReportSchema,
} from './schemas.ts';

const config = {access: 'view_reports'} as const;
const tags = ['console'];

export const reportRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/events/:eventId/sales-report',
    {
      config,
      schema: {
        operationId: 'getSalesReport',
        summary: 'Get sales by day, ticket type, operator and payment method',
        tags,
        params: EventParams,
        querystring: ReportQuerySchema,
        response: {200: SalesReportSchema},
      },
    },
    ({actor, params, query}) =>
      getSalesReport(pool, params.eventId, query, actor.timezone),
  );

  app.get(
    '/organizations/:organizationId/audit-entries',
    {
      config,
      schema: {
        operationId: 'listAuditEntries',
        summary: 'List audit entries, newest first',
        description: TIMEZONE_DESCRIPTION,
        tags,
        params: OrganizationParams,
        querystring: AuditQuerySchema,
        response: {200: Page(AuditLogEntrySchema)},
      },
    },
    async ({actor, query}) => {
      assertValidPeriod(query);
      await applyEventTimezone(pool, actor, query.eventId);
      return listAuditEntries(pool, actor.orgId, query, actor.timezone);
    },
  );

  app.get(
    '/organizations/:organizationId/audit-operators',
    {
      config,
      schema: {
        operationId: 'listAuditOperators',
        summary: 'List the operators who appear in the audit log',
        tags,
        params: OrganizationParams,
        response: {200: Page(Type.Object({email: Type.String()}))},
      },
    },
    async ({actor}) =>
      createSinglePage(await listAuditOperators(pool, actor.orgId)),
  );
};
