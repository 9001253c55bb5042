import {Type, type Static, type TProperties, type TSchema} from 'typebox';

// A schema with a `title` becomes a named type in openapi.json and its clients.

/** The largest amount that all three processors accept in one charge. */
export const MAX_AMOUNT_CENTS = 99_999_999;

export const UUID_PATTERN =
  '^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$';

export const Id = Type.String({pattern: UUID_PATTERN});

export const Cents = Type.Integer({minimum: 0, maximum: MAX_AMOUNT_CENTS});

export const Email = Type.String({
  format: 'email',
  maxLength: 254,
  transform: ['trim', 'toLowerCase'],
});

/** For responses: a `Date`, sent with the UTC offset of the request's event. */
export const Timestamp = Type.Unsafe<Date>({
  type: 'string',
  format: 'date-time',
});

export const NoContent = Type.Null({description: 'No content.'});

/** Input text, trimmed before its length is checked. */
export function Text(minLength: number, maxLength: number) {
  return Type.String({minLength, maxLength, transform: ['trim']});
}

export function Enum<const Value extends string>(
  values: readonly Value[],
  title?: string,
) {
  return Type.Unsafe<Value>({
    type: 'string',
    enum: values,
    ...(title && {title}),
  });
}

export function Nullable<Schema extends TSchema>(schema: Schema) {
  return Type.Unsafe<Static<Schema> | null>({...schema, nullable: true});
}

/** An object in a request body. Unknown properties are refused. */
export function Input<Properties extends TProperties>(
  properties: Properties,
  title?: string,
) {
  return Type.Object(properties, {
    additionalProperties: false,
    ...(title && {title}),
  });
}

export function Page<Item extends TSchema>(item: Item) {
  return Type.Object({
    items: Type.Array(item),
    nextCursor: Nullable(Type.String()),
  });
}

export const OrganizationParams = Type.Object({organizationId: Id});
export const EventParams = Type.Object({eventId: Id});
export const OrderParams = Type.Object({orderId: Id});
export const TicketParams = Type.Object({ticketId: Id});
