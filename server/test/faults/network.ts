import {setTimeout as sleep} from 'node:timers/promises';
import {request} from 'undici';

/** The app's request timeout. */
const REQUEST_TIMEOUT_MS = 15_000;

const MAX_DELAY_MS = 4000;

/** Short enough to close the connection while the server works on the request. */
const MAX_DISCONNECT_DELAY_MS = 100;

/** The path from the devices to a random running instance, and its faults. */
export class Network {
  /** Any of dropped_responses, delayed_responses and delayed_requests. */
  readonly activeFaults = new Set<string>();
  requestCount = 0;
  unansweredCount = 0;
  #instances;
  #random;
  #delayedRequests = [];

  constructor(instances, random) {
    this.#instances = instances;
    this.#random = random;
  }

  /** Returns null when the device gets no response. */
  async sendRequest(path, options) {
    this.requestCount++;
    const response = await this.#sendWithFaults(path, options);
    this.unansweredCount += response ? 0 : 1;
    return response;
  }

  async waitForDelayedRequests() {
    await Promise.all(this.#delayedRequests);
  }

  async #sendWithFaults(path, options) {
    const random = this.#random;
    const isAffected = fault =>
      this.activeFaults.has(fault) && random.datatype.boolean();
    const delayMs = random.number.int(MAX_DELAY_MS);

    if (isAffected('delayed_requests')) {
      // The device gives up at once, so the request can arrive after its retry.
      this.#delayedRequests.push(
        sleep(delayMs).then(() => this.#send(path, options)),
      );
      return null;
    }
    if (isAffected('dropped_responses')) {
      const timeoutMs = random.number.int(MAX_DISCONNECT_DELAY_MS);
      await this.#send(path, options, timeoutMs);
      return null;
    }
    const response = await this.#send(path, options);
    if (isAffected('delayed_responses')) {
      await sleep(delayMs);
    }
    return response;
  }

  async #send(path, options, timeoutMs = REQUEST_TIMEOUT_MS) {
    const urls = this.#instances.flatMap(({url}) => url ?? []);
    if (urls.length === 0) {
      return null;
    }
    try {
      const {statusCode, body} = await request(
        this.#random.helpers.arrayElement(urls) + path,
        {...options, signal: AbortSignal.timeout(timeoutMs)},
      );
      return {status: statusCode, body: await body.json()};
    } catch {
      return null;
    }
  }
}
