import type {StyleProp, ViewStyle} from 'react-native';
import {formatStockShortage} from '../api/errorMessages';
import {
  correctionsDismissed,
  selectCartCorrections,
} from '../features/cart/cartSlice';
import {MAX_LINE_COUNT, type CartCorrection} from '../features/cart/cartState';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {FieldButton} from './FieldButton';
import {Notice} from './Notice';

const MAX_LISTED_COUNT = 3;

/** Tells the user what the app changed in the cart, until dismissed. */
export function CartCorrectionNotice({style}: {style?: StyleProp<ViewStyle>}) {
  const dispatch = useAppDispatch();
  const formatMoney = useFormatMoney();
  const corrections = useAppSelector(selectCartCorrections);

  function describeCorrection(correction: CartCorrection): string {
    switch (correction.type) {
      case 'cartFull':
        return `${correction.name} wasn’t added: one order takes up to ${MAX_LINE_COUNT} ticket types.`;
      case 'unavailable':
        return `${correction.name} is no longer on sale and was removed.`;
      case 'shortage':
        return `${correction.name}: ${formatStockShortage(correction.remainingCount)}. The cart was updated.`;
      case 'repriced':
        return `${correction.name} now costs ${formatMoney(correction.priceCents)}.`;
    }
  }

  if (corrections.length === 0) {
    return null;
  }
  const sentences = corrections
    .slice(-MAX_LISTED_COUNT)
    .map(describeCorrection);
  if (corrections.length > MAX_LISTED_COUNT) {
    sentences.push('Other tickets changed too. Check the cart.');
  }
  return (
    <Notice
      tone="warning"
      message={sentences.join('\n')}
      action={
        <FieldButton
          label="Dismiss"
          icon="close"
          onPress={() => dispatch(correctionsDismissed())}
        />
      }
      style={style}
    />
  );
}
