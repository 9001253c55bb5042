import {writeFile} from 'node:fs/promises';
import {buildApp} from '../src/app.ts';
import type {Context} from '../src/context.ts';
import {createLogger} from '../src/logger.ts';

// No handler runs here, so the context needs only its logger.
const app = await buildApp({logger: createLogger('silent')} as Context);
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
