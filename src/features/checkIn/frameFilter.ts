/** How long a code must be out of view before showing it again counts as a new scan. */
export const CODE_ABSENCE_MS = 1500;
/** Codes seen within this interval are in view together. */
export const SHARED_VIEW_MS = 500;

/**
 * Reduces camera frames to physical scans. `submitCode` returns false when it
 * cannot take a code now; that code is offered again with its next frame.
 *
 * No code is submitted while `admittedCode` is in view: an e-mail can show two
 * tickets at once, and the second one's holder may arrive later.
 */
export function createFrameFilter() {
  const lastSeenMsByCode = new Map<string, number>();

  return function handleFrame(
    code: string,
    submitCode: (code: string) => boolean,
    admittedCode = '',
  ): void {
    const nowMs = Date.now();
    for (const [seenCode, lastSeenMs] of lastSeenMsByCode) {
      if (nowMs - lastSeenMs > CODE_ABSENCE_MS) {
        lastSeenMsByCode.delete(seenCode);
      }
    }
    const admittedLastSeenMs = lastSeenMsByCode.get(admittedCode) ?? -Infinity;
    const isAdmittedCodeInView = nowMs - admittedLastSeenMs < SHARED_VIEW_MS;
    if (
      lastSeenMsByCode.has(code) ||
      (!isAdmittedCodeInView && submitCode(code))
    ) {
      lastSeenMsByCode.set(code, nowMs);
    }
  };
}
