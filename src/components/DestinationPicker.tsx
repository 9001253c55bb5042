import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {RefundDestination, RefundShare} from '../api/generatedApi';
import {describeShare} from '../features/refunds/refundLabels';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {spacing, useTheme} from '../styles';
import {Card} from './Card';
import {Icon} from './Icon';
import {Section} from './Section';
import {Text} from './Text';
import {ValueRow} from './ValueRow';

const MIN_OPTION_WIDTH = 130;

interface Props {
  title: string;
  /** The card payments that can still get money back. */
  cards: RefundShare[];
  /** How the server would divide the amount. */
  shares?: RefundShare[];
  value: RefundDestination;
  onChange(destination: RefundDestination): void;
}

/** Chooses card or voucher, and shows the division whenever it differs from that plain choice. */
export function DestinationPicker({
  title,
  cards,
  shares = [],
  value,
  onChange,
}: Props) {
  const {colors} = useTheme();
  const formatMoney = useFormatMoney();
  const optionWidth = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;
  const cardNames = [...new Set(cards.map(describeShare))];
  const hasVoucherRemainder = shares.some(share => share.destination !== value);
  const options = [
    {
      destination: 'card',
      icon: 'credit-card-outline',
      label: 'Original card',
      caption: cardNames.join(', ') || 'No card to refund',
      isDisabled: cards.length === 0,
    },
    {
      destination: 'voucher',
      icon: 'gift-outline',
      label: 'Voucher',
      caption: 'Code by e-mail',
      isDisabled: false,
    },
  ] as const;

  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({destination, icon, label, caption, isDisabled}) => (
          <Card
            key={destination}
            role="radio"
            aria-label={`${label}, ${caption}`}
            aria-checked={destination === value}
            isSelected={destination === value}
            isDisabled={isDisabled}
            onPress={() => onChange(destination)}
            style={[styles.option, {flexBasis: optionWidth}]}>
            <Icon
              name={icon}
              size={24}
              color={destination === value ? colors.accent : undefined}
            />
            <Text variant="rowTitle">{label}</Text>
            <Text variant="caption">{caption}</Text>
          </Card>
        ))}
      </View>
      {(shares.length > 1 || hasVoucherRemainder) && (
        <Card style={styles.shares}>
          {shares.map(share => (
            <ValueRow
              key={share.paymentId ?? share.destination}
              label={describeShare(share)}
              value={formatMoney(share.amountCents)}
            />
          ))}
          {hasVoucherRemainder && (
            <Text variant="caption">
              A card gets back at most what it paid. The rest becomes a voucher.
            </Text>
          )}
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  options: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  option: {flexGrow: 1, gap: 1, paddingVertical: 14},
  shares: {gap: spacing.xs, paddingVertical: spacing.md},
});
