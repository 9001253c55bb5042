/** `authorize` holds a payment after the card was presented, when a cancel is refused. */
export const READER_OUTCOMES = [
  'approve',
  'decline',
  'wait',
  'authorize',
  'reader_offline',
  'reader_busy',
] as const;
export type ReaderOutcome = (typeof READER_OUTCOMES)[number];

/**
 * `pending` lasts until `resolveRefund`; `pending_then_*` until the first status
 * read. `not_settled` exists only at Braintree: the others treat it as `succeed`.
 */
export const REFUND_OUTCOMES = [
  'succeed',
  'fail',
  'pending',
  'pending_then_succeed',
  'pending_then_fail',
  'not_settled',
] as const;
export type FakeRefundOutcome = (typeof REFUND_OUTCOMES)[number];

/**
 * `drop_response` and `idempotency_conflict` affect only requests that prompt a
 * reader or move money. Only `drop_response` lets the request take effect.
 */
export const FAULTS = [
  'outage',
  'hang',
  'rate_limit',
  'drop_response',
  'idempotency_conflict',
] as const;
export type Fault = (typeof FAULTS)[number];

export interface FakeSettings {
  readerOutcome: ReaderOutcome;
  /** Time until a reader approves or declines; 0 decides within the request. */
  readerDelayMs: number;
  refundOutcome: FakeRefundOutcome;
  fault: Fault | null;
  /** Time between a request's effect and its response. */
  responseDelayMs: number;
}

const DEFAULT_SETTINGS: FakeSettings = {
  readerOutcome: 'approve',
  readerDelayMs: 1000,
  refundOutcome: 'succeed',
  fault: null,
  responseDelayMs: 0,
};

/** What the fakes do next. A merchant's behavior falls back to the shared defaults. */
export class FakeBehavior {
  readonly #parent: FakeBehavior | undefined;
  #settings: Partial<FakeSettings> = {};
  #nextSettings: Partial<FakeSettings> = {};

  constructor(parent?: FakeBehavior) {
    this.#parent = parent;
  }

  /** Applies `settings` until they are changed again. */
  configure(settings: Partial<FakeSettings>): void {
    this.#settings = {...this.#settings, ...settings};
  }

  /** Applies each of `settings` once, to the next request that uses it. */
  configureNext(settings: Partial<FakeSettings>): void {
    this.#nextSettings = {...this.#nextSettings, ...settings};
  }

  getSetting<Name extends keyof FakeSettings>(name: Name): FakeSettings[Name] {
    const value = this.#getOwnSetting(name);
    if (value !== undefined) {
      return value;
    }
    return this.#parent
      ? this.#parent.getSetting(name)
      : DEFAULT_SETTINGS[name];
  }

  /** Returns the setting and discards it if it came from `configureNext`. */
  consumeSetting<Name extends keyof FakeSettings>(
    name: Name,
  ): FakeSettings[Name] {
    if (this.#parent && this.#getOwnSetting(name) === undefined) {
      return this.#parent.consumeSetting(name);
    }
    const value = this.getSetting(name);
    this.#nextSettings[name] = undefined;
    return value;
  }

  #getOwnSetting<Name extends keyof FakeSettings>(
    name: Name,
  ): FakeSettings[Name] | undefined {
    const nextValue = this.#nextSettings[name];
    return nextValue === undefined ? this.#settings[name] : nextValue;
  }
}
