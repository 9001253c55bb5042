export function toError(thrown: unknown): Error {
  return thrown instanceof Error
    ? thrown
    : new Error('A value other than an Error was thrown.');
}
