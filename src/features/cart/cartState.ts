import {z} from 'zod';

export const MAX_LINE_QUANTITY = 20;
export const MAX_LINE_COUNT = 50;

const holderSchema = z.object({name: z.string(), email: z.string()});

/** Keeps the ticket type as last seen, so that a later change can be reported. */
const cartLineSchema = z.object({
  ticketTypeId: z.string(),
  name: z.string(),
  priceCents: z.int(),
  requiresHolder: z.boolean(),
  hasWaiver: z.boolean(),
  quantity: z.int().min(1).max(MAX_LINE_QUANTITY),
  /** As typed; one per ticket when `requiresHolder` is set, otherwise none. */
  holders: z.array(holderSchema),
});

const cartCorrectionSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('cartFull'), name: z.string()}),
  z.object({type: z.literal('unavailable'), name: z.string()}),
  z.object({
    type: z.literal('shortage'),
    name: z.string(),
    remainingCount: z.int(),
  }),
  z.object({
    type: z.literal('repriced'),
    name: z.string(),
    priceCents: z.int(),
  }),
]);

export const orderRequestSchema = z.object({
  lines: z.array(
    z.object({
      ticketTypeId: z.string(),
      quantity: z.int(),
      holders: z.array(holderSchema.partial()).optional(),
    }),
  ),
  promoCode: z.string().optional(),
  customerEmail: z.string().optional(),
  expectedTotalCents: z.int(),
});

const checkoutSchema = z.object({
  idempotencyKey: z.string(),
  /** Replayed unchanged while `orderId` is null. */
  request: orderRequestSchema,
  /** Who sent `request`; null until it is first sent. */
  userId: z.string().nullable(),
  /** Null until the response that creates the order has arrived. */
  orderId: z.string().nullable(),
});

/** Also validates the saved cart at start-up. */
export const cartStateSchema = z.object({
  lines: z.array(cartLineSchema),
  customerEmail: z.string(),
  promoCode: z.string(),
  /** Changes that the app made and the user has not dismissed. */
  corrections: z.array(cartCorrectionSchema),
  /** Set while an order may exist for this cart. */
  checkout: checkoutSchema.nullable(),
});

export type Holder = z.infer<typeof holderSchema>;
export type CartLine = z.infer<typeof cartLineSchema>;
export type CartCorrection = z.infer<typeof cartCorrectionSchema>;
export type Checkout = z.infer<typeof checkoutSchema>;
export type CartState = z.infer<typeof cartStateSchema>;
