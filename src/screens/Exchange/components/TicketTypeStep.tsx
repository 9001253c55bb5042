import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Ticket, TicketType} from '../../../api/generatedApi';
import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {OptionCard} from '../../../components/OptionCard';
import {QueryState} from '../../../components/QueryState';
import {SearchField} from '../../../components/SearchField';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useRefetchOnScreenFocus} from '../../../hooks/useRefetchOnScreenFocus';
import {useTicketTypes} from '../../../hooks/useTicketTypes';
import {spacing} from '../../../styles';
import {createSearch} from '../../../utils/search';
import {formatInteger} from '../../../utils/text';
import {StepScreen} from './StepScreen';

interface Props {
  ticket: Ticket;
  onChoose(ticketType: TicketType): void;
}

function describeTicketType({category, remainingCount}: TicketType): string {
  if (remainingCount === null) {
    return category;
  }
  const stock =
    remainingCount > 0 ? `${formatInteger(remainingCount)} left` : 'Sold out';
  return `${category} · ${stock}`;
}

export function TicketTypeStep({ticket, onChoose}: Props) {
  const formatMoney = useFormatMoney();
  const query = useTicketTypes();
  useRefetchOnScreenFocus(query.refetch);
  const [searchText, setSearchText] = useState('');
  const searchTicketTypes = useMemo(
    () =>
      createSearch(
        query.currentData?.items.filter(({id}) => id !== ticket.ticketTypeId) ??
          [],
        item => `${item.name} ${item.category}`,
      ),
    [query.currentData, ticket.ticketTypeId],
  );

  function renderTicketType(ticketType: TicketType) {
    return (
      <OptionCard
        title={ticketType.name}
        caption={describeTicketType(ticketType)}
        amount={formatMoney(ticketType.priceCents)}
        isDisabled={ticketType.remainingCount === 0}
        onPress={() => onChoose(ticketType)}
      />
    );
  }

  function renderMatches() {
    const matches = searchTicketTypes(searchText);
    if (matches.length > 0) {
      return (
        <List
          data={matches}
          renderItem={renderTicketType}
          keyExtractor={ticketType => ticketType.id}
          resetKey={searchText}
        />
      );
    }
    return searchText.trim() ? (
      <EmptyState
        icon="ticket-outline"
        title="No tickets match"
        message={`No other ticket type is called “${searchText.trim()}”.`}
        action={{label: 'Clear search', onPress: () => setSearchText('')}}
      />
    ) : (
      <EmptyState
        icon="ticket-outline"
        title="No other ticket type"
        message={`Only ${ticket.ticketTypeName} is on sale. You can refund the ticket instead.`}
      />
    );
  }

  return (
    <StepScreen stepIndex={1}>
      <SearchField
        label="Search ticket types"
        shortPlaceholder="Search tickets"
        value={searchText}
        onChangeText={setSearchText}
        style={styles.field}
      />
      <QueryState query={query}>{renderMatches}</QueryState>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  field: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
});
