import {Badge, Group, Text} from '@mantine/core';
import {useTicketTypes} from './useTicketTypes.ts';

const MAX_BADGE_COUNT = 3;

export function TicketTypeBadges({ids}: {ids: string[]}) {
  const ticketTypes =
    useTicketTypes().data?.items.filter(({id}) => ids.includes(id)) ?? [];
  if (ids.length === 0) {
    return <Badge color="warning">No ticket types</Badge>;
  }
  return (
    <Group gap={6}>
      {ticketTypes.slice(0, MAX_BADGE_COUNT).map(({id, name}) => (
        <Badge key={id} color="neutral" fw={600} miw={0} maw={220} title={name}>
          {name}
        </Badge>
      ))}
      {ticketTypes.length > MAX_BADGE_COUNT && (
        <Text size="xs" c="dimmed">
          +{ticketTypes.length - MAX_BADGE_COUNT} more
        </Text>
      )}
    </Group>
  );
}
