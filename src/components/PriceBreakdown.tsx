import {StyleSheet} from 'react-native';
import type {Quote} from '../api/generatedApi';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {spacing} from '../styles';
import {Card} from './Card';
import {Divider} from './Divider';
import {ValueRow} from './ValueRow';

const PPM_PER_PERCENT = 10_000;

/** "Tax (10%)" or "Tax included (8.875%)". */
export function formatTaxLabel({
  taxMode,
  taxRatePpm,
}: Pick<Quote, 'taxMode' | 'taxRatePpm'>): string {
  const label = taxMode === 'inclusive' ? 'Tax included' : 'Tax';
  return `${label} (${taxRatePpm / PPM_PER_PERCENT}%)`;
}

export function PriceBreakdown({quote}: {quote: Quote}) {
  const formatMoney = useFormatMoney();
  return (
    <Card style={styles.card}>
      <ValueRow label="Subtotal" value={formatMoney(quote.subtotalCents)} />
      {quote.discountCents > 0 && (
        <ValueRow
          label={quote.promo ? `Promo ${quote.promo.code}` : 'Discount'}
          value={formatMoney(-quote.discountCents)}
          valueColor="success"
        />
      )}
      {quote.serviceFeeCents > 0 && (
        <ValueRow
          label="Service fee"
          value={formatMoney(quote.serviceFeeCents)}
        />
      )}
      {quote.processingFeeCents > 0 && (
        <ValueRow
          label="Processing fee"
          value={formatMoney(quote.processingFeeCents)}
        />
      )}
      {quote.taxMode !== 'none' && (
        <ValueRow
          label={formatTaxLabel(quote)}
          value={formatMoney(quote.taxCents)}
        />
      )}
      <Divider style={styles.divider} />
      <ValueRow label="Total" value={formatMoney(quote.totalCents)} isTotal />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  divider: {marginVertical: spacing.xs},
});
