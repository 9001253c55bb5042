import {StyleSheet} from 'react-native';
import type {Summary} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';

export function NetBreakdown({summary}: {summary: Summary}) {
  const formatMoney = useFormatMoney();
  const rows = [
    {label: 'Sales', cents: summary.salesCents},
    {label: 'Exchanges collected', cents: summary.exchangeCollectionsCents},
    {label: 'Refunded', cents: -summary.refundsCents},
    {label: 'Exchanges credited', cents: -summary.exchangeCreditsCents},
  ];
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label">
        Included in net sales
      </Text>
      {rows.map(({label, cents}) => (
        <ValueRow key={label} label={label} value={formatMoney(cents)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.sm}});
