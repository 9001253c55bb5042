import {Type} from 'typebox';
import type {Routes} from '../../http/api.ts';
import {Id, OrganizationParams, Text} from '../../http/schemaTypes.ts';
import {applyEventTimezone} from '../catalog/eventTimezone.ts';
import {listVoucherEntries} from './queries.ts';
import {VoucherSchema} from './schemas.ts';
import {getVoucherByCode} from './vouchers.ts';

export const voucherRoutes: Routes = async (app, {context: {pool}}) => {
  app.get(
    '/organizations/:organizationId/vouchers',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'getVoucher',
        summary: 'Look up a voucher by code',
        description: 'Times are in the time zone of eventId, or else UTC.',
        tags: ['lookup'],
        params: OrganizationParams,
        querystring: Type.Object({
          code: Text(1, 40),
          eventId: Type.Optional(Id),
        }),
        response: {200: VoucherSchema},
      },
    },
    async ({actor, query}) => {
      await applyEventTimezone(pool, actor, query.eventId);
      const voucher = await getVoucherByCode(pool, actor, query.code);
      return {...voucher, entries: await listVoucherEntries(pool, voucher.id)};
    },
  );
};
