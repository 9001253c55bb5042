import type {ZodType} from 'zod';
import type {OrderRequest} from '../../api/generatedApi';
import {holderNameSchema, optionalEmailSchema} from '../../utils/validation';
import {
  orderRequestSchema,
  type CartState,
  type Holder,
} from '../cart/cartState';

export const CUSTOMER_EMAIL_FIELD = 'customerEmail';
export const PROMO_CODE_FIELD = 'promoCode';
export const MAX_CODE_LENGTH = 40;

export function getHolderField(
  ticketTypeId: string,
  holderIndex: number,
  property: keyof Holder,
): string {
  return `${ticketTypeId}.${holderIndex}.${property}`;
}

/** The fields that Next moves through, in order. */
export function listFields({lines}: CartState): string[] {
  const holderFields = lines.flatMap(({ticketTypeId, holders}) =>
    holders.flatMap((_holder, index) => [
      getHolderField(ticketTypeId, index, 'name'),
      getHolderField(ticketTypeId, index, 'email'),
    ]),
  );
  return [...holderFields, CUSTOMER_EMAIL_FIELD];
}

/** Returns a message per invalid field, in the order of the form. */
export function validateCart(cart: CartState): Map<string, string> {
  const errors = new Map<string, string>();
  function validateField(field: string, schema: ZodType, value: string) {
    const issue = schema.safeParse(value).error?.issues[0];
    if (issue) {
      errors.set(field, issue.message);
    }
  }

  for (const {ticketTypeId, holders} of cart.lines) {
    holders.forEach(({name, email}, index) => {
      const nameField = getHolderField(ticketTypeId, index, 'name');
      const emailField = getHolderField(ticketTypeId, index, 'email');
      validateField(nameField, holderNameSchema, name);
      validateField(emailField, optionalEmailSchema, email);
    });
  }
  validateField(CUSTOMER_EMAIL_FIELD, optionalEmailSchema, cart.customerEmail);
  return errors;
}

/** Counts the tickets whose waiver link has neither a holder's nor a customer's address. */
export function countUnaddressedWaivers(cart: CartState): number {
  if (cart.customerEmail.trim()) {
    return 0;
  }
  return cart.lines
    .filter(line => line.hasWaiver)
    .map(
      line =>
        line.quantity -
        line.holders.filter(holder => holder.email.trim()).length,
    )
    .reduce((sum, count) => sum + count, 0);
}

/** `quoted` is what the operator saw when pressing Pay. */
export function buildOrderRequest(
  cart: CartState,
  quoted: {promoCode: string | undefined; totalCents: number},
): OrderRequest {
  // Parsing gives the key order of a restored request; the server compares a replay's JSON.
  return orderRequestSchema.parse({
    lines: cart.lines.map(({ticketTypeId, quantity, holders}) => ({
      ticketTypeId,
      quantity,
      holders: holders.map(({name, email}) => ({
        name: name.trim(),
        email: email.trim() || undefined,
      })),
    })),
    promoCode: quoted.promoCode,
    customerEmail: cart.customerEmail.trim() || undefined,
    expectedTotalCents: quoted.totalCents,
  });
}
