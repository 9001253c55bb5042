const formatters = new Map<string, Intl.NumberFormat>();

/** Formats `cents` of a two-decimal ISO 4217 `currency`: "$1,184.25", "−$30.50". */
export function formatMoney(cents: number, currency: string): string {
  // Constructing a formatter crosses into native code on Hermes.
  let formatter = formatters.get(currency);
  if (!formatter) {
    formatter = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    });
    formatters.set(currency, formatter);
  }
  const sign = cents < 0 ? '−' : '';
  return sign + formatter.format(Math.abs(cents) / 100);
}
