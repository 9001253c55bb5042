import {Type, type TObject, type TProperties} from 'typebox';
import {Id, Input, NoContent, Nullable} from '../../http/schemaTypes.ts';

export const CREATED_RESPONSE = {201: Type.Object({id: Id})};
export const EMPTY_RESPONSE = {204: NoContent};

/**
 * The body of a PATCH: any subset of `input`'s fields. An absent field keeps its
 * stored value, so that two users can edit different fields at the same time.
 */
export function Changes<Properties extends TProperties>(
  input: TObject<Properties>,
  title: string,
) {
  return Type.Partial(input, {additionalProperties: false, title});
}

export const ArchiveStateSchema = Input(
  {isArchived: Type.Boolean()},
  'ArchiveState',
);

export const HttpsUrl = Type.String({
  format: 'uri',
  pattern: '^https://[^/@?#]+([/?#]|$)',
  maxLength: 2000,
  transform: ['trim'],
});

export const LocalDateTime = Type.String({
  pattern: '^2\\d{3}-\\d{2}-\\d{2}T\\d{2}:\\d{2}$',
  description: "Wall-clock time in the event's time zone: 2027-07-10T18:30.",
});

export const TicketTypeIds = Type.Array(Id, {
  maxItems: 5000,
  uniqueItems: true,
});

export const OptionalCount = Nullable(
  Type.Integer({
    minimum: 0,
    maximum: 10_000_000,
    description: 'Null: unlimited.',
  }),
);
