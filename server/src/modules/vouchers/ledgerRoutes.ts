import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {NoContent, OrganizationParams, Page} from '../../http/schemaTypes.ts';
import {applyEventTimezone} from '../catalog/eventTimezone.ts';
import {TIMEZONE_DESCRIPTION, TimezoneQuerySchema} from '../catalog/schemas.ts';
import {
  getIssuedVoucher,
  listIssuedVouchers,
  sumVoucherBalances,
} from './ledgerQueries.ts';
import {
  IssuedVoucherSchema,
  VoidRequestSchema,
  VoucherBalanceSchema,
  VoucherLedgerSchema,
  VoucherListQuerySchema,
  VoucherParams,
} from './ledgerSchemas.ts';
import {listVoucherEntries} from './queries.ts';
import {voidVoucher} from './voidVoucher.ts';

const config = {access: 'view_reports'} as const;
const tags = ['console'];

/** The console's routes. They identify a voucher by id and never return its whole code. */
export const voucherLedgerRoutes: Routes = async (app, {context: {pool}}) => {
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
      await applyEventTimezone(pool, actor, query.eventId);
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
      await applyEventTimezone(pool, actor, query.eventId);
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
