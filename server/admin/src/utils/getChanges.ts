/** A list is one field, and the order of its elements does not matter. */
function isSameValue(first: unknown, second: unknown): boolean {
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every(element => second.includes(element))
    );
  }
  return first === second;
}

/** The fields of `edited` that differ from `original`. Sending only these keeps another user's edits. */
export function getChanges<Values extends object>(
  original: Values,
  edited: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => !isSameValue(value, original[name as keyof Values]),
    ),
  ) as Partial<Values>;
}
