import {StyleSheet} from 'react-native';
import type {ExchangeQuote} from '../../../api/generatedApi';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {formatTaxLabel} from '../../../components/PriceBreakdown';
import {ValueRow} from '../../../components/ValueRow';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {spacing} from '../../../styles';

export function DifferenceBreakdown({quote}: {quote: ExchangeQuote}) {
  const formatMoney = useFormatMoney();
  const isCredit = quote.differenceCents < 0;
  const adjustments = [
    {label: 'Fees', cents: quote.feesCents},
    {label: formatTaxLabel(quote), cents: quote.taxCents},
    {label: 'Bought at a discount', cents: quote.discountAdjustmentCents},
    {label: 'Already refunded', cents: quote.limitAdjustmentCents},
  ].filter(({cents}) => cents !== 0);

  return (
    <Card style={styles.card}>
      <ValueRow
        label="Price difference"
        value={formatMoney(quote.priceDifferenceCents)}
      />
      {adjustments.map(({label, cents}) => (
        <ValueRow
          key={label}
          label={label}
          value={`${isCredit && cents > 0 ? '+' : ''}${formatMoney(cents)}`}
        />
      ))}
      <Divider style={styles.divider} />
      <ValueRow
        label={isCredit ? 'To credit' : 'To collect'}
        value={formatMoney(Math.abs(quote.differenceCents))}
        valueColor={isCredit ? 'success' : 'text'}
        isTotal
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  divider: {marginVertical: spacing.xs},
});
