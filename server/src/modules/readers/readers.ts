import type {Context} from '../../context.ts';
import {ProblemError} from '../../http/problem.ts';
import type {Actor} from '../auth/actor.ts';
import {getEvent} from '../catalog/queries.ts';
import {findSelectedReaderId, storeSelectedReaderId} from './queries.ts';

async function loadEventReaders({pool, processors}: Context, eventId: string) {
  const {pspAccountRef} = await getEvent(pool, eventId);
  const processor = await processors.getProcessor(pool, pspAccountRef);
  return {pspAccountRef, readers: await processor.listReaders()};
}

export async function listReaders(
  context: Context,
  actor: Actor,
  eventId: string,
) {
  const {pspAccountRef, readers} = await loadEventReaders(context, eventId);
  const selectedId = await findSelectedReaderId(
    context.pool,
    actor,
    pspAccountRef,
  );
  return readers.map(reader => ({
    ...reader,
    isSelected: reader.id === selectedId,
  }));
}

export async function selectReader(
  context: Context,
  actor: Actor,
  eventId: string,
  readerId: string,
): Promise<void> {
  const {pspAccountRef, readers} = await loadEventReaders(context, eventId);
  if (!readers.some(reader => reader.id === readerId)) {
    throw new ProblemError(
      'not_found',
      "readerId is not paired with the event's processor account.",
      {field: 'readerId'},
    );
  }
  await storeSelectedReaderId(context.pool, actor, pspAccountRef, readerId);
}
