import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/Text';
import {selectTicketCount} from '../../features/cart/cartSlice';
import {useAppSelector} from '../../redux/hooks';
import {sizes, spacing} from '../../styles';
import {CartFields} from './components/CartFields';
import {ClearCartButton} from './components/ClearCartButton';
import {EmptyCart} from './components/EmptyCart';
import {PayBar} from './components/PayBar';
import {useCartForm} from './useCartForm';

/** Mounted per sale, so the payment method and field errors are reset. */
function PanelForm() {
  const form = useCartForm();
  return (
    <>
      <CartFields form={form} />
      <PayBar form={form} />
    </>
  );
}

/** The cart beside the catalog on a wide window. */
export function CartPanel() {
  const hasLines = useAppSelector(state => selectTicketCount(state) > 0);
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          Cart
        </Text>
        {hasLines && <ClearCartButton />}
      </View>
      {hasLines ? <PanelForm /> : <EmptyCart />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {flex: 1},
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.xl,
    marginVertical: spacing.sm,
  },
});
