import {StyleSheet, View} from 'react-native';
import type {TicketListItem} from '../../../api/generatedApi';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {formatCheckInTime} from '../../../features/orders/tickets';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {spacing} from '../../../styles';

interface Props {
  ticket: TicketListItem;
  isCheckingIn: boolean;
  onCheckIn(): void;
}

export function TicketResultCard({ticket, isCheckingIn, onCheckIn}: Props) {
  const isOffline = useIsOffline();
  const {holderName, customerEmail, ticketTypeName, status, checkedInAt} =
    ticket;
  const title = holderName ?? customerEmail ?? 'No holder';

  return (
    <Card style={styles.card}>
      <View style={styles.details}>
        <Text variant="rowTitle" numberOfLines={3}>
          {title}
        </Text>
        <Text numberOfLines={2}>{ticketTypeName}</Text>
        <Text variant="caption">{ticket.orderNumber}</Text>
      </View>
      {status === 'valid' && (
        <Button
          label="Check in"
          accessibilityLabel={`Check in ${title}, ${ticketTypeName}`}
          variant="secondary"
          isCompact
          isLoading={isCheckingIn}
          isDisabled={isOffline}
          onPress={onCheckIn}
        />
      )}
      {status === 'checked_in' && checkedInAt && (
        <Badge
          label={formatCheckInTime(checkedInAt)}
          tone="success"
          icon="check"
        />
      )}
      {(status === 'refunded' || status === 'exchanged') && (
        <Badge label={status} tone="danger" isUppercase />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: spacing.md,
  },
  details: {flexGrow: 1, flexBasis: '55%', gap: 2},
});
