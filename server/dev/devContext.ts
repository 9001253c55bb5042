import type {Context} from '../src/context.ts';
import type {FakeProcessors} from './processors/startFakeProcessors.ts';

/** The server's context, with the fake processors that its adapters call. */
export interface DevContext extends Context {
  fakes: FakeProcessors;
}
