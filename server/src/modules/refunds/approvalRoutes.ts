import type {Routes} from '../../http/api.ts';
import {getIdempotencyKey, IdempotencyHeaders} from '../../http/idempotency.ts';
import {EventParams, Page} from '../../http/schemaTypes.ts';
import type {Actor} from '../auth/actor.ts';
import {
  approveRefund,
  denyRefund,
  retryRefund,
  type Decision,
} from './decisions.ts';
import {getApprovalCount, getRefund, listEventRefunds} from './readQueries.ts';
import {
  ApprovalCountSchema,
  DenialRequestSchema,
  RefundListQuerySchema,
  RefundParams,
  RefundRetryRequestSchema,
  RefundSchema,
} from './schemas.ts';

const DECISION_SCHEMA = {
  tags: ['refunds'],
  params: RefundParams,
  headers: IdempotencyHeaders,
  response: {200: RefundSchema},
};

function getDecision(
  request: Parameters<typeof getIdempotencyKey>[0] & {
    actor: Actor;
    params: {refundId: string};
  },
): Decision {
  return {
    actor: request.actor,
    idempotencyKey: getIdempotencyKey(request),
    refundId: request.params.refundId,
  };
}

export const approvalRoutes: Routes = async (app, {context}) => {
  const {pool} = context;

  app.get(
    '/events/:eventId/refunds',
    {
      config: {access: 'approve_refund'},
      schema: {
        operationId: 'listRefunds',
        summary:
          'List the refunds that need a decision, or those with a status',
        description: 'Oldest first.',
        tags: ['refunds'],
        params: EventParams,
        querystring: RefundListQuerySchema,
        response: {200: Page(RefundSchema)},
      },
    },
    ({params, query}) => listEventRefunds(pool, params.eventId, query),
  );

  app.get(
    '/events/:eventId/approval-count',
    {
      config: {access: 'approve_refund'},
      schema: {
        operationId: 'getApprovalCount',
        summary: 'Count the requested and failed refunds that need a decision',
        tags: ['refunds'],
        params: EventParams,
        response: {200: ApprovalCountSchema},
      },
    },
    ({params}) => getApprovalCount(pool, params.eventId),
  );

  app.post(
    '/refunds/:refundId/approve',
    {
      config: {access: 'approve_refund'},
      schema: {
        operationId: 'approveRefund',
        summary: 'Approve and pay a requested refund',
        ...DECISION_SCHEMA,
      },
    },
    async request => {
      await approveRefund(context, getDecision(request));
      return getRefund(pool, request.params.refundId);
    },
  );

  app.post(
    '/refunds/:refundId/deny',
    {
      config: {access: 'approve_refund'},
      schema: {
        operationId: 'denyRefund',
        summary: 'Deny a requested refund, or dismiss a failed one',
        body: DenialRequestSchema,
        ...DECISION_SCHEMA,
      },
    },
    async request => {
      await denyRefund(context, getDecision(request), request.body.note);
      return getRefund(pool, request.params.refundId);
    },
  );

  app.post(
    '/refunds/:refundId/retry',
    {
      config: {access: 'approve_refund'},
      schema: {
        operationId: 'retryRefund',
        summary: "Pay a refund's failed amount to the card or as a voucher",
        body: RefundRetryRequestSchema,
        ...DECISION_SCHEMA,
      },
    },
    async request => {
      const {body, params} = request;
      await retryRefund(context, getDecision(request), body);
      return getRefund(pool, params.refundId);
    },
  );
};
