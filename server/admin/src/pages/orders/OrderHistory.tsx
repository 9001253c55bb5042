import {Skeleton, Text, Timeline} from '@mantine/core';
import {api} from '../../api/client.ts';
import {Money} from '../../components/Money.tsx';
import {QueryState} from '../../components/QueryState.tsx';
import {Section} from '../../components/Section.tsx';
import {formatDateTime} from '../../utils/format.ts';
import {AUDIT_ACTIONS} from '../audit/actions.ts';

export function OrderHistory({orderId}: {orderId: string}) {
  const query = api.useQuery('get', '/orders/{orderId}/history', {
    params: {path: {orderId}},
  });

  return (
    <Section title="History">
      <QueryState query={query} skeleton={<Skeleton height={120} />}>
        {({items}) => (
          <Timeline
            active={items.length}
            color="var(--foyer-accent)"
            bulletSize={12}
            lineWidth={2}>
            {items.map(entry => (
              <Timeline.Item key={entry.id} mt={entry === items[0] ? 0 : 'md'}>
                <Text size="sm" fw={700} lh={1} mb={4}>
                  {AUDIT_ACTIONS[entry.action].label}
                  {entry.amountCents !== null && (
                    <>
                      {' · '}
                      <Money cents={entry.amountCents} />
                    </>
                  )}
                </Text>
                {entry.note && <Text size="xs">{entry.note}</Text>}
                <Text size="xs" c="dimmed">
                  {formatDateTime(entry.createdAt)} · {entry.operatorEmail}
                </Text>
              </Timeline.Item>
            ))}
          </Timeline>
        )}
      </QueryState>
    </Section>
  );
}
