/** The fields of `edited` that differ from `original`. Sending only these keeps another user's edits. */
export function getChanges<Values extends object>(
  original: Values,
  edited: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([name, value]) => value !== original[name as keyof Values],
    ),
  ) as Partial<Values>;
}
