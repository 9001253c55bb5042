import {StyleSheet, View} from 'react-native';
import type {TicketTypeSales} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {spacing} from '../../../styles';
import {formatCount, formatInteger} from '../../../utils/text';

export function TopTicketTypes({
  ticketTypes,
}: {
  ticketTypes: TicketTypeSales[];
}) {
  const maxCount = Math.max(...ticketTypes.map(item => item.ticketCount));
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label">
        Top tickets
      </Text>
      {ticketTypes.length === 0 && (
        <Text color="textSecondary">No tickets sold yet today.</Text>
      )}
      {ticketTypes.map(({ticketTypeId, name, ticketCount}) => (
        <View
          key={ticketTypeId}
          accessible
          aria-label={`${name}, ${formatCount(ticketCount, 'ticket')}`}
          style={styles.item}>
          <View style={styles.row}>
            <Text variant="notice" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Text variant="notice" isNumeric>
              {formatInteger(ticketCount)}
            </Text>
          </View>
          <ProgressBar fraction={ticketCount / maxCount} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  item: {gap: spacing.xs},
  row: {flexDirection: 'row', gap: spacing.md},
  name: {flex: 1},
});
