const STACK_FRAME_PATTERN = /^\s+at /;
const ERROR_CODE_PATTERN = /^[a-z][a-z_/-]*$/i;

/**
 * Returns an error with only the name, code and stack frames of `thrownValue`.
 * The message is dropped, since no pattern can find a holder's name in it.
 */
export function scrubError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) {
    return new Error(`Thrown ${typeof thrownValue}`);
  }

  const {name, message, stack = ''} = thrownValue;
  const code = 'code' in thrownValue ? String(thrownValue.code) : '';
  const summary = ERROR_CODE_PATTERN.test(code) ? `${name} (${code})` : name;
  const stackFrames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));

  const scrubbedError = new Error(summary);
  scrubbedError.stack = [`Error: ${summary}`, ...stackFrames].join('\n');
  return scrubbedError;
}
