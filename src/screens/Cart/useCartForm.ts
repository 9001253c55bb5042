import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';
import type {CounterMethod} from '../../api/generatedApi';
import type {TextFieldProps} from '../../components/TextField';
import {selectCart} from '../../features/cart/cartSlice';
import {
  buildOrderRequest,
  CUSTOMER_EMAIL_FIELD,
  listFields,
  PROMO_CODE_FIELD,
  validateCart,
} from '../../features/checkout/cartForm';
import {startCheckout} from '../../features/checkout/cartOrder';
import {useServices} from '../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {useCartQuote} from './useCartQuote';
import {useFieldFocus} from './useFieldFocus';

export function useCartForm() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {haptics} = useServices();
  const cart = useAppSelector(selectCart);
  const cartQuote = useCartQuote();
  const {
    scrollRef,
    contentRef,
    registerField,
    focusFirstField,
    revealFocusedField,
  } = useFieldFocus();
  const [method, setMethod] = useState<CounterMethod>('card_present');
  /** The fields that were invalid when Pay was last pressed. */
  const [rejectedFields, setRejectedFields] = useState<string[]>([]);

  const errors = validateCart(cart);
  if (cartQuote.promoError) {
    errors.set(PROMO_CODE_FIELD, cartQuote.promoError);
  }

  // The message appears below the field, which may be at the edge of the view.
  const revealPromoError = useEffectEvent(() =>
    revealFocusedField(PROMO_CODE_FIELD),
  );
  useEffect(() => {
    if (cartQuote.promoError) {
      revealPromoError();
    }
  }, [cartQuote.promoError]);

  function getFieldProps(field: string): Partial<TextFieldProps> {
    const fields = listFields(cart);
    const isLast = field === CUSTOMER_EMAIL_FIELD || field === PROMO_CODE_FIELD;
    const isErrorShown =
      field === PROMO_CODE_FIELD || rejectedFields.includes(field);
    return {
      ref: registerField(field),
      error: isErrorShown ? errors.get(field) : undefined,
      // The keyboard would suggest the operator's own name and address.
      autoComplete: 'off',
      ...(isLast
        ? {enterKeyHint: 'done'}
        : {
            enterKeyHint: 'next',
            submitBehavior: 'submit',
            onSubmitEditing: () =>
              focusFirstField(fields.slice(fields.indexOf(field) + 1)),
          }),
    };
  }

  function submitCart() {
    const {quote, promoCode} = cartQuote;
    const invalidFields = [...errors.keys()];
    setRejectedFields(invalidFields);
    if (invalidFields.length > 0 || !quote) {
      haptics.trigger('error');
      focusFirstField(invalidFields);
      return;
    }
    const {totalCents} = quote;
    const request = buildOrderRequest(cart, {promoCode, totalCents});
    if (dispatch(startCheckout(request))) {
      Keyboard.dismiss();
      navigation.navigate('Payment', {method});
    }
  }

  return {
    cart,
    cartQuote,
    method,
    setMethod,
    scrollRef,
    contentRef,
    getFieldProps,
    submitCart,
  };
}

export type CartForm = ReturnType<typeof useCartForm>;
