import type {FakeResponse} from './fakeProtocol.ts';

/** Renders a stored result, either as it first was or in its current state. */
export type ResponseRenderer = () => FakeResponse;

export class IdempotencyStore {
  readonly #entries = new Map<
    string,
    {parameters: string; renderResponse: ResponseRenderer}
  >();

  /**
   * Runs `execute` at most once per `key`. A result that is a plain response is
   * not stored, so its key stays usable. Returns null when `key` was stored
   * with different `parameters`.
   */
  executeOnce(
    key: string,
    parameters: string,
    execute: () => ResponseRenderer | FakeResponse,
  ): FakeResponse | null {
    const entry = this.#entries.get(key);
    if (entry) {
      return entry.parameters === parameters ? entry.renderResponse() : null;
    }
    const result = execute();
    if (typeof result !== 'function') {
      return result;
    }
    this.#entries.set(key, {parameters, renderResponse: result});
    return result();
  }
}
