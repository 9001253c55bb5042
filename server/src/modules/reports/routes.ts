import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {
  EventParams,
  NoContent,
  OrganizationParams,
  Page,
} from '../../http/schemaTypes.ts';
import type {Actor} from '../auth/actor.ts';
import {getEventTimezone} from '../catalog/eventTimezone.ts';
import {listVoucherEntries} from '../vouchers/queries.ts';
import {listAuditEntries, listAuditOperators} from './auditQueries.ts';
import {assertValidPeriod} from './period.ts';
import {getSalesReport} from './salesReport.ts';
import {
  AuditLogEntrySchema,
  AuditQuerySchema,
  IssuedVoucherSchema,
  ReportQuerySchema,
  SalesReportSchema,
  TimezoneQuerySchema,
  VoidRequestSchema,
  VoucherBalanceSchema,
  VoucherLedgerSchema,
  VoucherListQuerySchema,
  VoucherParams,
} from './schemas.ts';
import {voidVoucher} from './voidVoucher.ts';
import {
  getIssuedVoucher,
  listIssuedVouchers,
  sumVoucherBalances,
} from './voucherQueries.ts';

const config = {access: 'view_reports'} as const;
const tags = ['console'];
const TIMEZONE_DESCRIPTION =
  'Dates and times are in the time zone of eventId, or else UTC.';

export const reportRoutes: Routes = async (app, {context: {pool}}) => {
  async function applyTimezone(actor: Actor, eventId?: string) {
    if (eventId) {
      actor.timezone = await getEventTimezone(pool, actor.orgId, eventId);
    }
  }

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
      await applyTimezone(actor, query.eventId);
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

  app.get(
    '/organizations/:organizationId/voucher-balance',
    {
      config,
      schema: {
        operationId: 'getVoucherBalance',
        summary: 'Get the outstanding balance of all vouchers',
        tags,
        params: OrganizationParams,
        response: {200: VoucherBalanceSchema},
      },
    },
    ({actor}) => sumVoucherBalances(pool, actor.orgId),
  );

  app.get(
    '/organizations/:organizationId/issued-vouchers',
    {
      config,
      schema: {
        operationId: 'listIssuedVouchers',
        summary: 'List vouchers, newest first',
        description: TIMEZONE_DESCRIPTION,
        tags,
        params: OrganizationParams,
        querystring: VoucherListQuerySchema,
        response: {200: Page(IssuedVoucherSchema)},
      },
    },
    async ({actor, query}) => {
      await applyTimezone(actor, query.eventId);
      return listIssuedVouchers(pool, actor.orgId, query);
    },
  );

  app.get(
    '/vouchers/:voucherId',
    {
      config,
      schema: {
        operationId: 'getVoucherLedger',
        summary: 'Get a voucher with every change to its balance',
        description: TIMEZONE_DESCRIPTION,
        tags,
        params: VoucherParams,
        querystring: TimezoneQuerySchema,
        response: {200: VoucherLedgerSchema},
      },
    },
    async ({actor, params, query}) => {
      await applyTimezone(actor, query.eventId);
      return {
        ...(await getIssuedVoucher(pool, params.voucherId)),
        entries: await listVoucherEntries(pool, params.voucherId),
      };
    },
  );

  app.post(
    '/vouchers/:voucherId/void',
    {
      config: {access: 'manage_settings'},
      schema: {
        operationId: 'voidVoucher',
        summary: "Write off an active voucher's balance",
        tags,
        params: VoucherParams,
        headers: IdempotencyHeaders,
        body: VoidRequestSchema,
        response: {204: NoContent},
      },
    },
    async (request, reply) => {
      const {actor, params, body} = request;
      const key = getIdempotencyKey(request);
      await voidVoucher(pool, actor, key, params.voucherId, body.reason);
      return reply.status(204).send(null);
    },
  );
};
