/** Longer than a processor call's timeout, so the first run does not overlap the first send. */
const MIN_DELAY_SECONDS = 15;

/** The time until a job asks a processor again. It grows with the age of what it follows. */
export function calculatePollDelay(
  ageSeconds: number,
  maxDelaySeconds: number,
): number {
  return Math.min(Math.max(ageSeconds / 4, MIN_DELAY_SECONDS), maxDelaySeconds);
}

const MAX_RECHECK_DELAY_SECONDS = 5 * 24 * 60 * 60;

/** The time until a job reads a final outcome again. Each recheck doubles `ageSeconds`. */
export function calculateRecheckDelay(
  ageSeconds: number,
  minDelaySeconds: number,
): number {
  return Math.min(
    Math.max(ageSeconds, minDelaySeconds),
    MAX_RECHECK_DELAY_SECONDS,
  );
}
