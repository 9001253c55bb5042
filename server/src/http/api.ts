import type {FastifyPluginAsyncTypebox} from '@fastify/type-provider-typebox';
import type {Context} from '../context.ts';

/** A module's routes. Request and response types follow from their schemas. */
export type Routes = FastifyPluginAsyncTypebox<{context: Context}>;
