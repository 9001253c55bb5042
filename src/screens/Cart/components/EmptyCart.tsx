import {StyleSheet} from 'react-native';
import {CartCorrectionNotice} from '../../../components/CartCorrectionNotice';
import {EmptyState} from '../../../components/EmptyState';
import {spacing} from '../../../styles';

/** Also explains a correction that removed the last line. */
export function EmptyCart({onBrowse}: {onBrowse?(): void}) {
  return (
    <>
      <CartCorrectionNotice style={styles.notice} />
      <EmptyState
        icon="cart-outline"
        title="The cart is empty"
        message="Tap a ticket to add it."
        action={onBrowse && {label: 'Browse tickets', onPress: onBrowse}}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.xl},
});
