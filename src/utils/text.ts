const integerFormatter = new Intl.NumberFormat('en-US');

/** "1,208" */
export function formatInteger(value: number): string {
  return integerFormatter.format(value);
}

/** "1 ticket", "3 tickets". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Mara Quill" gives "MQ"; "dana.kim@example.com" gives "DK". */
export function getInitials(nameOrEmail: string): string {
  return nameOrEmail
    .replace(/@.*/, '')
    .split(/[\s._+-]+/)
    .filter(Boolean)
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
