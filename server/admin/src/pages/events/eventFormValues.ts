import {isNotEmpty, type FormValidateInput} from '@mantine/form';
import type {Schemas} from '../../api/client.ts';
import {validateAmount, validateRate} from '../../utils/validators.ts';

type NumericField = 'serviceFeeCents' | 'processingFeePpm' | 'taxRatePpm';

export type EventFormValues = Omit<Schemas['EventInput'], NumericField> &
  Record<NumericField, number | null>;

export const EVENT_VALIDATION: FormValidateInput<EventFormValues> = {
  name: isNotEmpty('Enter a name.'),
  timezone: isNotEmpty('Choose a time zone.'),
  processorAccountId: isNotEmpty('Choose an account.'),
  serviceFeeCents: (cents, {chargeServiceFee}) =>
    chargeServiceFee ? validateAmount(cents) : null,
  processingFeePpm: (ppm, {chargeProcessingFee}) =>
    chargeProcessingFee ? validateRate(ppm) : null,
  taxRatePpm: (ppm, {taxMode}) =>
    taxMode === 'none' ? null : validateRate(ppm),
};

export function createDefaultValues(
  processorAccountId: string,
): EventFormValues {
  return {
    name: '',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    processorAccountId,
    chargeServiceFee: false,
    serviceFeeCents: null,
    chargeProcessingFee: false,
    processingFeePpm: null,
    taxMode: 'none',
    taxRatePpm: null,
    acceptPromos: true,
    refundNeedsApproval: false,
    autoCheckin: false,
  };
}

export function getFormValues(
  event: Schemas['EventSettings'],
): EventFormValues {
  const {id, psp, isArchived, ticketTypeCount, soldCount, ...values} = event;
  return values;
}

/** A hidden or unfinished field may be empty or invalid, and then counts as 0. */
export function createEventInput(
  values: EventFormValues,
): Schemas['EventInput'] {
  const readAmount = (cents: number | null) =>
    validateAmount(cents) ? 0 : Number(cents);
  const readRate = (ppm: number | null) =>
    validateRate(ppm) ? 0 : Number(ppm);
  return {
    ...values,
    serviceFeeCents: readAmount(values.serviceFeeCents),
    processingFeePpm: readRate(values.processingFeePpm),
    taxRatePpm: readRate(values.taxRatePpm),
  };
}
