import {randomUUID} from 'node:crypto';
import type {TZDate} from '@date-fns/tz';
import type {Role} from '../../src/modules/auth/permissions.ts';
import {selectReader} from '../../src/modules/readers/readers.ts';
import {insertUser} from '../database/insertRows.ts';
import type {DevContext} from '../devContext.ts';
import {DEMO_LOGINS} from '../logins.ts';
import {createScenario} from '../scenarios/createScenario.ts';
import {DEMO_READER_LABELS, getMerchant} from '../scenarios/merchants.ts';
import type {EventDefinition} from '../scenarios/schemas.ts';
import {defineConvention} from './convention.ts';
import type {Counter} from './counter.ts';
import {EXPO, FESTIVAL, GALA, JAZZ_NIGHT} from './otherEvents.ts';

/** Returns the counter of the first member with `role`, or else of the event's first member. */
export type GetCounter = (eventName: string, role: Role) => Counter;

interface Member {
  userId: string;
  email: string;
  role: Role;
  isInBothOrganizations: boolean;
}

type NamedCounter = Counter & {eventName: string | undefined};

async function createMembers({pool}: DevContext): Promise<Member[]> {
  const members = [];
  for (const {email, password, role, isInBothOrganizations} of DEMO_LOGINS) {
    const userId = await insertUser(pool, email, password);
    if (role) {
      members.push({userId, email, role, isInBothOrganizations});
    }
  }
  return members;
}

async function createOrganization(
  context: DevContext,
  {timeZone: timezone = 'UTC'}: TZDate,
  organizationName: string,
  members: Member[],
  definitions: EventDefinition[],
): Promise<NamedCounter[]> {
  const {organizationId: orgId, events} = await createScenario(context, {
    organizationName,
    readerLabels: DEMO_READER_LABELS,
    events: definitions.map(definition => ({...definition, timezone})),
    roles: [],
    members,
  });
  return events.flatMap((event, index) =>
    members.map(member => ({
      context,
      event,
      eventName: definitions[index]?.name,
      merchant: getMerchant(context.fakes, orgId, event.psp),
      actor: {...member, orgId, timezone, authSessionId: randomUUID()},
    })),
  );
}

/** Creates the logins and both organizations, with their events and no activity. */
export async function createDemoOrganizations(
  context: DevContext,
  today: TZDate,
): Promise<GetCounter> {
  const members = await createMembers(context);
  const counters = [
    ...(await createOrganization(context, today, 'Nova Live Events', members, [
      defineConvention(today),
      FESTIVAL,
      EXPO,
      GALA,
    ])),
    ...(await createOrganization(
      context,
      today,
      'Lantern Hall',
      members.filter(member => member.isInBothOrganizations),
      [JAZZ_NIGHT],
    )),
  ];

  // With a reader already chosen, a first sale goes straight to the card prompt.
  for (const {actor, event, merchant} of counters) {
    await selectReader(context, actor, event.id, merchant.readers[0]?.id ?? '');
  }

  return (eventName, role) => {
    const candidates = counters.filter(
      counter => counter.eventName === eventName,
    );
    const counter =
      candidates.find(({actor}) => actor.role === role) ?? candidates[0];
    if (!counter) {
      throw new Error(`No demo event is named ${eventName}.`);
    }
    return counter;
  };
}
