import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import type {RootStackScreenProps} from '../../navigation/types';
import {CartFields} from './components/CartFields';
import {ClearCartButton} from './components/ClearCartButton';
import {EmptyCart} from './components/EmptyCart';
import {PayBar} from './components/PayBar';
import {useCartForm} from './useCartForm';

export function CartScreen({navigation}: RootStackScreenProps<'Cart'>) {
  const form = useCartForm();
  const hasLines = form.cart.lines.length > 0;
  const closeCart = () => navigation.goBack();

  return (
    <Screen
      header={
        <StackHeader
          title="Cart"
          action={hasLines && <ClearCartButton onCleared={closeCart} />}
        />
      }
      footer={hasLines && <PayBar form={form} />}>
      {hasLines ? (
        <CartFields form={form} />
      ) : (
        <EmptyCart onBrowse={closeCart} />
      )}
    </Screen>
  );
}
