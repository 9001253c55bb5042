import {z, type ZodType} from 'zod';
import type {Holder, TicketType} from '../../api/generatedApi';
import {holderNameSchema, optionalEmailSchema} from '../../utils/validation';

export interface HolderFormValues {
  name: string;
  email: string;
}

/** A field that `ticketType` does not ask for is not shown, so it is not validated. */
export function getHolderFields(ticketType: TicketType | undefined) {
  return {
    hasName: Boolean(ticketType?.requiresHolder),
    hasEmail: Boolean(ticketType?.requiresHolder || ticketType?.hasWaiver),
  };
}

export function createHolderFormSchema(
  ticketType: TicketType | undefined,
): ZodType<Holder, HolderFormValues> {
  const {hasName, hasEmail} = getHolderFields(ticketType);
  const hiddenFieldSchema = z.string().transform(() => undefined);
  return z.object({
    name: hasName ? holderNameSchema : hiddenFieldSchema,
    email: hasEmail ? optionalEmailSchema : hiddenFieldSchema,
  });
}
