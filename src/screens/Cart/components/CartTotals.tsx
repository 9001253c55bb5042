import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {PriceBreakdown} from '../../../components/PriceBreakdown';
import {Skeleton, SkeletonBlock} from '../../../components/Skeleton';
import {opacities, spacing} from '../../../styles';
import type {CartQuote} from '../useCartQuote';

/** A failed quote is reported beside the Pay button, which is always in view. */
export function CartTotals({cartQuote}: {cartQuote: CartQuote}) {
  const {quote, isCurrent, error} = cartQuote;
  if (quote) {
    return (
      <View style={!isCurrent && styles.stale}>
        <PriceBreakdown quote={quote} />
      </View>
    );
  }
  return error ? null : (
    <Card>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="100%" />
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="100%" height={22} />
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  stale: {opacity: opacities.pressed},
  skeleton: {flex: 0, flexBasis: 'auto', gap: spacing.md, paddingHorizontal: 0},
});
