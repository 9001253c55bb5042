import {StyleSheet, View} from 'react-native';
import type {Summary} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';
import {formatEventTimestamp} from '../../../utils/eventTime';
import {SalesChart} from './SalesChart';

/** Longer amounts overflow a small phone in the largest type. */
const MAX_LARGE_AMOUNT_LENGTH = 10;

export function NetSalesCard({summary}: {summary: Summary}) {
  const net = useFormatMoney()(summary.netCents);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text aria-hidden variant="label">
          Net sales today
        </Text>
        <Text variant="caption">
          Updated {formatEventTimestamp(summary.generatedAt)}
        </Text>
      </View>
      <Text
        aria-label={`Net sales today, ${net}`}
        variant={net.length > MAX_LARGE_AMOUNT_LENGTH ? 'title' : 'amount'}
        isNumeric
        numberOfLines={1}
        adjustsFontSizeToFit>
        {net}
      </Text>
      {summary.salesByHour.length > 0 ? (
        <SalesChart hours={summary.salesByHour} />
      ) : (
        <Text color="textSecondary">
          Sales by hour appear here after today’s first sale.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
