import {ProcessorError} from './paymentProcessor.ts';

/** A processor's definite refusal of a request: a decline, or an invalid state or parameter. */
export class Rejection {
  constructor(
    /** The processor's own error code. */
    readonly code: string,
    /** Suitable for the operator. */
    readonly message: string,
    readonly isDecline = false,
  ) {}
}

/** For a request that moves no money and whose rejection has no outcome of its own. */
export function requireAccepted<Result>(result: Result | Rejection): Result {
  if (result instanceof Rejection) {
    throw new ProcessorError(
      `The processor rejected a request with code "${result.code}".`,
      {mayHaveTakenEffect: false},
    );
  }
  return result;
}

/** For a response field that the processor's schema declares optional. */
export function requireField<Value>(
  value: Value | null | undefined,
  fieldName: string,
): Value {
  if (value === null || value === undefined) {
    throw new ProcessorError(`The processor's response lacks ${fieldName}.`, {
      mayHaveTakenEffect: true,
    });
  }
  return value;
}
