import {skipToken} from '@reduxjs/toolkit/query';
import {getProblem} from '../../api/apiError';
import {getErrorMessage} from '../../api/errorMessages';
import {selectCart} from '../../features/cart/cartSlice';
import {useGetQuoteQuery} from '../../features/checkout/checkoutApi';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useWorkspace} from '../../hooks/useWorkspace';
import {useAppSelector} from '../../redux/hooks';

const PROMO_DEBOUNCE_MS = 500;

/** The server's price of the cart. With an unusable promo code it is the price without one. */
export function useCartQuote() {
  const {id: eventId, acceptPromos} = useWorkspace().event;
  const cart = useAppSelector(selectCart);
  const typedCode = acceptPromos ? cart.promoCode.trim() : '';
  const debouncedCode = useDebouncedValue(typedCode, PROMO_DEBOUNCE_MS);
  const promoCode = debouncedCode || undefined;
  const lines = cart.lines.map(({ticketTypeId, quantity}) => ({
    ticketTypeId,
    quantity,
  }));

  // The cart's own order may hold the promo code's last use.
  const canQuote = lines.length > 0 && cart.checkout === null;
  const options = {refetchOnMountOrArgChange: true};
  const promoQuery = useGetQuoteQuery(
    canQuote ? {eventId, quoteRequest: {lines, promoCode}} : skipToken,
    options,
  );
  const isPromoRefused = getProblem(promoQuery.error)?.field === 'promoCode';
  const fallbackQuery = useGetQuoteQuery(
    canQuote && isPromoRefused ? {eventId, quoteRequest: {lines}} : skipToken,
    options,
  );

  const query = isPromoRefused ? fallbackQuery : promoQuery;
  const isDebounceComplete = typedCode === debouncedCode;
  return {
    /** The previous quote stays while the next one loads. */
    quote: query.error ? undefined : (query.data ?? promoQuery.data),
    isCurrent: isDebounceComplete && query.isSuccess && !query.isFetching,
    error: query.error,
    refetch: query.refetch,
    promoCode,
    promoError:
      isPromoRefused && isDebounceComplete
        ? getErrorMessage(promoQuery.error)
        : undefined,
  };
}

export type CartQuote = ReturnType<typeof useCartQuote>;
