import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Order, OrderRefunds, Ticket} from '../../../api/generatedApi';
import {Button} from '../../../components/Button';
import {OptionCard} from '../../../components/OptionCard';
import {Text} from '../../../components/Text';
import {TicketSearch} from '../../../components/TicketSearch';
import {
  describeTicketHold,
  describeTicketUse,
  isActiveTicket,
} from '../../../features/orders/tickets';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';
import {formatInteger} from '../../../utils/text';

interface Props {
  order: Order;
  orderRefunds: OrderRefunds;
  ticketIds: string[];
  onChange(ticketIds: string[]): void;
}

export function TicketSelection({
  order,
  orderRefunds,
  ticketIds,
  onChange,
}: Props) {
  const formatMoney = useFormatMoney();
  const activeTickets = useMemo(
    () => order.tickets.filter(isActiveTicket),
    [order.tickets],
  );

  function renderToolbar(matches: Ticket[]) {
    const matchIds = matches
      .filter(ticket => !describeTicketHold(ticket, orderRefunds))
      .map(ticket => ticket.id);
    return (
      <View style={styles.toolbar}>
        <Text variant="captionStrong" style={styles.count}>
          {formatInteger(ticketIds.length)} selected
        </Text>
        {ticketIds.length > 0 && (
          <Button
            label="Clear"
            accessibilityLabel="Clear selection"
            variant="link"
            onPress={() => onChange([])}
          />
        )}
        <Button
          label={`Select all ${formatInteger(matchIds.length)}`}
          variant="link"
          isDisabled={matchIds.length === 0}
          onPress={() => onChange([...new Set([...ticketIds, ...matchIds])])}
        />
      </View>
    );
  }

  function renderTicket(ticket: Ticket) {
    const hold = describeTicketHold(ticket, orderRefunds);
    const isSelected = ticketIds.includes(ticket.id);
    return (
      <OptionCard
        key={ticket.id}
        title={ticket.ticketTypeName}
        caption={hold ?? describeTicketUse(ticket)}
        amount={formatMoney(ticket.allocatedTotalCents ?? 0)}
        isChecked={isSelected}
        isDisabled={hold !== undefined}
        onPress={() =>
          onChange(
            isSelected
              ? ticketIds.filter(id => id !== ticket.id)
              : [...ticketIds, ticket.id],
          )
        }
      />
    );
  }

  return (
    <TicketSearch tickets={activeTickets} renderToolbar={renderToolbar}>
      {tickets => tickets.map(renderTicket)}
    </TicketSearch>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    marginVertical: -spacing.sm,
  },
  count: {flexGrow: 1},
});
