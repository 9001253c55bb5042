import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import type {OrderListItem} from '../../../api/generatedApi';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {
  ORDER_BADGES,
  OrderStatusBadge,
} from '../../../components/OrderStatusBadge';
import {Text} from '../../../components/Text';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';
import {formatEventDateTime} from '../../../utils/eventTime';
import {formatCount} from '../../../utils/text';

export function OrderCard({order}: {order: OrderListItem}) {
  const navigation = useNavigation();
  const formatMoney = useFormatMoney();
  const total = order.totalCents === null ? '' : formatMoney(order.totalCents);
  const customer = [order.firstHolderName, order.customerEmail ?? 'No e-mail']
    .filter(Boolean)
    .join(' · ');
  const tickets = formatCount(order.ticketCount, 'ticket');
  const time = formatEventDateTime(order.createdAt);
  const status = ORDER_BADGES[order.status].label;

  return (
    <Card
      aria-label={[
        `Order ${order.number}`,
        total,
        customer,
        tickets,
        status,
        time,
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
      style={styles.card}>
      <View style={styles.wrappingRow}>
        <Text variant="rowTitle" style={styles.filler}>
          {order.number}
        </Text>
        <Text variant="rowTitle" isNumeric>
          {total}
        </Text>
      </View>
      <View style={styles.customerRow}>
        <Text variant="caption" numberOfLines={1} style={styles.customer}>
          {customer}
        </Text>
        <Text variant="caption">· {tickets}</Text>
      </View>
      <View style={[styles.wrappingRow, styles.statusRow]}>
        <OrderStatusBadge status={order.status} />
        {order.channel === 'online' && <Badge label="Online" isUppercase />}
        <Text variant="caption" style={[styles.filler, styles.time]}>
          {time}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 3, paddingVertical: 14},
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  filler: {flexGrow: 1, flexShrink: 1},
  customerRow: {flexDirection: 'row', gap: spacing.xs},
  customer: {flexShrink: 1},
  statusRow: {marginTop: spacing.xs, rowGap: spacing.xs},
  time: {textAlign: 'right'},
});
