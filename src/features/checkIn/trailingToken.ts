/** The token that a hardware scanner appended to `text`, if it has the form that Foyer issues. */
export function findTrailingToken(text: string): string | undefined {
  return /[0-9a-f]{32}$/i.exec(text.trim())?.[0];
}
