import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';

/** As in the app. */
const RETRY_INTERVAL_MS = 2000;

/** The server declined the request, so it had no effect. */
export class Refusal extends Error {
  constructor(readonly code: string) {
    super(`The server refused the request with ${code}.`);
  }
}

/** A signed-in phone with its own reader, at one event. */
export class Device {
  #token;
  #network;

  constructor({token, network, ...fields}) {
    this.#token = token;
    this.#network = network;
    Object.assign(this, fields);
  }

  get(path) {
    return this.#sendUntilAnswered('GET', path);
  }

  post(path, body = {}) {
    return this.#sendUntilAnswered('POST', path, JSON.stringify(body));
  }

  /** Returns true with the given probability. */
  decide(probability) {
    return this.random.datatype.boolean({probability});
  }

  pickItem(items) {
    return this.random.helpers.arrayElement(items);
  }

  /** Repeats the request with the same key while its outcome is unknown, as the app does. */
  async #sendUntilAnswered(method, path, body?) {
    const headers = {
      authorization: `Bearer ${this.#token}`,
      'idempotency-key': randomUUID(),
      ...(body && {'content-type': 'application/json'}),
    };
    for (;;) {
      const response = await this.#network.sendRequest(path, {
        method,
        headers,
        body,
      });
      if (response?.status < 300) {
        return response.body;
      }
      if (response?.status < 500) {
        throw new Refusal(response.body.code);
      }
      await sleep(RETRY_INTERVAL_MS);
    }
  }
}

/** Returns the code of a `Refusal` and rethrows any other error. */
export function getRefusalCode(error) {
  if (error instanceof Refusal) {
    return error.code;
  }
  throw error;
}
