import {CommonActions, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {openPayment} from '../../features/checkout/openPayment';
import {
  leaveRequested,
  paymentClosed,
  selectPayment,
} from '../../features/checkout/paymentSlice';
import type {PaymentOutcome} from '../../features/checkout/paymentState';
import {needsLeaveConfirmation} from '../../features/checkout/paymentStep';
import {useIsWideWindow} from '../../hooks/useIsWideWindow';
import type {RootStackScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';

/** Runs the payment while the screen is mounted, and navigates only once it has an outcome. */
export function usePaymentFlow({
  navigation,
  route,
}: RootStackScreenProps<'Payment'>) {
  const dispatch = useAppDispatch();
  const state = useAppSelector(selectPayment);
  const isWideWindow = useIsWideWindow();
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const {orderId, exchangeId, method} = route.params;

  useEffect(() => {
    dispatch(openPayment({orderId, exchangeId, method}));
    return () => {
      dispatch(paymentClosed());
    };
  }, [dispatch, orderId, exchangeId, method]);

  function requestLeave() {
    if (needsLeaveConfirmation(state)) {
      setIsConfirmingLeave(true);
    } else {
      dispatch(leaveRequested());
    }
  }

  usePreventRemove(state.outcome === null, requestLeave);

  const closeScreen = useEffectEvent((outcome: PaymentOutcome) => {
    const {target, isCartOrder} = state;
    if (outcome === 'paid' && target && isCartOrder) {
      // Back from the receipt must not return to the paid cart.
      const receipt = {
        key: `Receipt-${target.orderId}`,
        name: 'Receipt',
        params: {...target, isNewSale: true},
      };
      navigation.dispatch(stack =>
        CommonActions.reset({
          ...stack,
          index: 1,
          routes: [...stack.routes.slice(0, 1), receipt],
        }),
      );
    } else if (outcome === 'paid' && target) {
      navigation.replace('Receipt', target);
    } else if (!isCartOrder) {
      navigation.goBack();
    } else if (outcome === 'left' && !isWideWindow) {
      navigation.popTo('Cart');
    } else {
      navigation.popToTop();
    }
  });

  useEffect(() => {
    if (state.outcome) {
      closeScreen(state.outcome);
    }
  }, [state.outcome]);

  return {
    state,
    requestLeave,
    isConfirmingLeave,
    closeConfirmation: () => setIsConfirmingLeave(false),
  };
}
