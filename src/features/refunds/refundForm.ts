import {z} from 'zod';
import type {RefundQuoteRequest} from '../../api/generatedApi';
import {formatMoney} from '../../utils/money';
import {parseAmount} from '../../utils/parseAmount';

const MAX_NOTE_LENGTH = 500;

const AMOUNT_MESSAGES = {
  empty: 'Enter the amount to refund',
  ambiguous: 'This can be read two ways. Type it like 1000 or 1000.50',
  invalid: 'Enter an amount like 30 or 30.50',
};

function createNoteSchema(emptyMessage: string) {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);
}

export const denialNoteSchema = createNoteSchema('Enter a note');

const fieldsSchema = z.object({
  scope: z.enum(['full', 'tickets', 'amount']),
  ticketIds: z.array(z.string()),
  amountText: z.string(),
  destination: z.enum(['card', 'voucher']),
  reason: createNoteSchema('Enter the reason for the refund'),
});

export type RefundFormValues = z.infer<typeof fieldsSchema>;

interface RefundLimit {
  refundableCents: number;
  currency: string;
}

type Selection =
  | {request: RefundQuoteRequest; issue?: undefined}
  | {request?: undefined; issue: {path: string[]; message: string}};

function createIssue(field: keyof RefundFormValues, message: string) {
  return {issue: {path: [field], message}};
}

/** The quote request that the form describes, or the issue that prevents one. */
export function parseRefundSelection(
  {scope, ticketIds, amountText, destination}: Omit<RefundFormValues, 'reason'>,
  {refundableCents, currency}: RefundLimit,
): Selection {
  if (scope === 'full') {
    return {request: {destination}};
  }
  if (scope === 'tickets') {
    return ticketIds.length > 0
      ? {request: {destination, ticketIds}}
      : createIssue('ticketIds', 'Choose at least one ticket');
  }

  const amount = parseAmount(amountText, currency);
  if ('failure' in amount) {
    return createIssue('amountText', AMOUNT_MESSAGES[amount.failure]);
  }
  if (amount.cents === 0) {
    return createIssue('amountText', 'Enter an amount above zero');
  }
  if (amount.cents > refundableCents) {
    const limit = formatMoney(refundableCents, currency);
    return createIssue('amountText', `The most you can refund is ${limit}`);
  }
  return {request: {destination, amountCents: amount.cents}};
}

export function createRefundFormSchema(limit: RefundLimit) {
  return fieldsSchema.superRefine((values, context) => {
    const {issue} = parseRefundSelection(values, limit);
    if (issue) {
      context.addIssue({code: 'custom', ...issue});
    }
  });
}
