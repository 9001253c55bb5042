import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import type {DevContext} from '../devContext.ts';
import type {Inbox} from '../inbox/startInbox.ts';

export type DevRoutes = FastifyPluginAsyncTypebox<{
  context: DevContext;
  inbox: Inbox;
}>;
