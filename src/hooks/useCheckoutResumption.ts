import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'react-redux';
import {selectCart} from '../features/cart/cartSlice';
import type {RootState} from '../redux/store';
import {useHasPermission} from './useWorkspace';

/**
 * Reopens Payment when Home appears over an unfinished checkout, as after a
 * restart or a new sign-in. A cart that has an order is therefore never editable.
 */
export function useCheckoutResumption(): void {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const canSell = useHasPermission('sell');

  useFocusEffect(
    useCallback(() => {
      if (canSell && selectCart(store.getState()).checkout) {
        navigation.navigate('Payment', {});
      }
    }, [canSell, navigation, store]),
  );
}
