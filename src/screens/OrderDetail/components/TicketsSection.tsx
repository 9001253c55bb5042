import {StyleSheet} from 'react-native';
import type {Order, OrderRefunds, Ticket} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {CheckInResultModal} from '../../../components/CheckInResultModal';
import {RowGroup} from '../../../components/RowGroup';
import {Section} from '../../../components/Section';
import {Text} from '../../../components/Text';
import {TicketSearch} from '../../../components/TicketSearch';
import {describeTicketHold} from '../../../features/orders/tickets';
import {useCheckIn} from '../../../hooks/useCheckIn';
import {spacing} from '../../../styles';
import {TicketRow} from './TicketRow';

interface Props {
  order: Order;
  orderRefunds: OrderRefunds | undefined;
}

export function TicketsSection({order, orderRefunds}: Props) {
  const checkInController = useCheckIn();

  function renderTicket(ticket: Ticket) {
    return (
      <TicketRow
        ticket={ticket}
        order={order}
        hold={describeTicketHold(ticket, orderRefunds)}
        onCheckIn={() => checkInController.checkIn({ticketId: ticket.id})}
      />
    );
  }

  if (order.tickets.length === 0) {
    return (
      <Section title="Ordered">
        <Card style={styles.lines}>
          {order.lines.map(({ticketTypeId, ticketTypeName, quantity}) => (
            <Text key={ticketTypeId} variant="rowTitle">
              {quantity} × {ticketTypeName}
            </Text>
          ))}
        </Card>
      </Section>
    );
  }
  return (
    <Section title="Tickets">
      <TicketSearch tickets={order.tickets}>
        {tickets => <RowGroup items={tickets} renderItem={renderTicket} />}
      </TicketSearch>
      <CheckInResultModal {...checkInController} />
    </Section>
  );
}

const styles = StyleSheet.create({lines: {gap: spacing.sm}});
