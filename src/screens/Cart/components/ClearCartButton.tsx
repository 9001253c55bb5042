import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ClearCartDialog} from '../../../components/ClearCartDialog';
import {cartCleared} from '../../../features/cart/cartSlice';
import {useAppDispatch} from '../../../redux/hooks';

export function ClearCartButton({onCleared}: {onCleared?(): void}) {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function clearCart() {
    setIsConfirming(false);
    dispatch(cartCleared());
    onCleared?.();
  }

  return (
    <>
      <Button
        label="Clear"
        accessibilityLabel="Clear the cart"
        variant="link"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ClearCartDialog
          title="Start over?"
          confirmLabel="Clear cart"
          onConfirm={clearCart}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
