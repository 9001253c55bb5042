// Immediate feedback for forms. The server's schemas decide what is accepted.

const MAX_AMOUNT_CENTS = 99_999_999;
const MAX_RATE_PPM = 1_000_000;
const MAX_COUNT = 10_000_000;

function isWithin(value: number | null, maximum: number): boolean {
  return value !== null && value >= 0 && value <= maximum;
}

export function validateEmail(email: string) {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim())
    ? null
    : 'Enter an e-mail address, such as dana@example.com.';
}

export function validateAmount(cents: number | null) {
  return isWithin(cents, MAX_AMOUNT_CENTS)
    ? null
    : 'Enter an amount from 0.00 to 999,999.99.';
}

export function validateRate(ppm: number | null) {
  return isWithin(ppm, MAX_RATE_PPM)
    ? null
    : 'Enter 0 to 100, with up to four decimals.';
}

export function validateOptionalCount(count: number | null) {
  return count === null || isWithin(count, MAX_COUNT)
    ? null
    : 'Enter a whole number up to 10,000,000.';
}

export function validateOptionalUrl(text: string) {
  const url = text.trim();
  return url === '' || (/^https:\/\//i.test(url) && URL.canParse(url))
    ? null
    : 'Enter an address that starts with https://.';
}

/** Lowercases the scheme and host, and percent-encodes spaces and accents. */
export function normalizeOptionalUrl(text: string): string | null {
  return text.trim() ? new URL(text).href : null;
}
