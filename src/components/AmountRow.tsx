import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../hooks/useIsLargeText';
import {spacing, type ColorName} from '../styles';
import {Icon} from './Icon';
import {Text} from './Text';

interface Props {
  title: string;
  caption?: string;
  amount: string;
  amountColor?: ColorName;
  /** An icon tile or check box before the text. */
  leading?: ReactNode;
  /** A badge under the caption. */
  badge?: ReactNode;
  /** Marks a row that opens something. */
  hasChevron?: boolean;
  isMuted?: boolean;
}

/** A title and caption that wrap, beside an amount. */
export function AmountRow({
  title,
  caption,
  amount,
  amountColor,
  leading,
  badge,
  hasChevron,
  isMuted,
}: Props) {
  const isLargeText = useIsLargeText();
  const color = isMuted ? 'textSecondary' : 'text';
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.content}>
        <View style={[styles.text, isLargeText && styles.fullWidth]}>
          <Text variant="rowTitle" color={color}>
            {title}
          </Text>
          {caption ? <Text variant="caption">{caption}</Text> : null}
          {badge && <View style={styles.badge}>{badge}</View>}
        </View>
        <Text variant="rowTitle" color={amountColor ?? color} isNumeric>
          {amount}
        </Text>
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  // A very wide amount or large text moves the amount under the text.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  text: {flexGrow: 1, flexBasis: '56%', gap: 1},
  fullWidth: {flexBasis: '100%'},
  chevron: {marginHorizontal: -6},
  badge: {alignItems: 'flex-start', marginTop: spacing.xs},
});
