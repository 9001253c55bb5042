/** 1,234.50 and 1.234,50. A lone "1.234" is not read as a grouped number. */
const COMMA_GROUPED = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const PERIOD_GROUPED = /^[1-9]\d{0,2}(\.\d{3})+,\d*$/;

function removeGrouping(text: string): string {
  if (COMMA_GROUPED.test(text)) {
    return text.replaceAll(',', '');
  }
  return PERIOD_GROUPED.test(text) ? text.replaceAll('.', '') : text;
}

/** Returns `text` × 10^`scale` as an exact integer, or NaN when that would need rounding. */
function parseDecimal(text: string, scale: number): number {
  const [, whole = '', fraction = ''] = /^(\d*)[.,]?(\d*)$/.exec(text) ?? [];
  if ((whole === '' && fraction === '') || fraction.length > scale) {
    return NaN;
  }
  return Number(whole + fraction.padEnd(scale, '0'));
}

export function parseCents(text: string): number {
  return parseDecimal(removeGrouping(text.replace(/[\s\p{Sc}]/gu, '')), 2);
}

/** "8.875" and "8,875 %" are 88750 parts per million. */
export function parseRate(text: string): number {
  return parseDecimal(text.replace(/[\s%]/g, ''), 4);
}

export function parseWholePercent(text: string): number {
  return parseCount(text.replace('%', ''));
}

export function parseCount(text: string): number {
  return parseDecimal(removeGrouping(text.replace(/\s/g, '')), 0);
}
