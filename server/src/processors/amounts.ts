import {ProcessorError} from './paymentProcessor.ts';

/** Formats 1250 as "12.50". */
export function formatDecimalAmount(amountCents: number): string {
  const digits = String(amountCents).padStart(3, '0');
  return `${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** A charge for another amount neither pays the order nor is free to retry. */
export function createAmountMismatchError(pspRef: string): ProcessorError {
  return new ProcessorError(
    `The amount of charge ${pspRef} differs from amountCents.`,
    {mayHaveTakenEffect: true},
  );
}
