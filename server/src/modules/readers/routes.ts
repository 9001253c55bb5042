import type {Routes} from '../../http/api.ts';
import {createSinglePage} from '../../http/pagination.ts';
import {EventParams, Input, NoContent, Page} from '../../http/schemaTypes.ts';
import {listReaders, selectReader} from './readers.ts';
import {ReaderId, ReaderSchema} from './schemas.ts';

export const readerRoutes: Routes = async (app, {context}) => {
  app.get(
    '/events/:eventId/readers',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'listReaders',
        summary: "List the card readers of the event's processor account",
        tags: ['payments'],
        params: EventParams,
        response: {200: Page(ReaderSchema)},
      },
    },
    async ({actor, params}) =>
      createSinglePage(await listReaders(context, actor, params.eventId)),
  );

  app.put(
    '/events/:eventId/selected-reader',
    {
      config: {access: 'sell'},
      schema: {
        operationId: 'selectReader',
        summary: "Remember this device's card reader",
        tags: ['payments'],
        params: EventParams,
        body: Input({readerId: ReaderId}),
        response: {204: NoContent},
      },
    },
    async ({actor, params, body}, reply) => {
      await selectReader(context, actor, params.eventId, body.readerId);
      return reply.status(204).send(null);
    },
  );
};
