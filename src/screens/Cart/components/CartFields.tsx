import {StyleSheet, View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {FieldButton} from '../../../components/FieldButton';
import {Notice} from '../../../components/Notice';
import {ScrollContent} from '../../../components/ScrollContent';
import {EMAIL_INPUT_PROPS, TextField} from '../../../components/TextField';
import {getMaxQuantity} from '../../../features/cart/cartLines';
import {
  customerEmailChanged,
  promoCodeChanged,
} from '../../../features/cart/cartSlice';
import {
  countUnaddressedWaivers,
  CUSTOMER_EMAIL_FIELD,
  MAX_CODE_LENGTH,
  PROMO_CODE_FIELD,
} from '../../../features/checkout/cartForm';
import {describePromo} from '../../../features/checkout/paymentLabels';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useTicketTypes} from '../../../hooks/useTicketTypes';
import {useWorkspace} from '../../../hooks/useWorkspace';
import {useAppDispatch} from '../../../redux/hooks';
import {spacing} from '../../../styles';
import {formatCount} from '../../../utils/text';
import type {CartForm} from '../useCartForm';
import {CartLineCard} from './CartLineCard';
import {CartTotals} from './CartTotals';

function PromoField({form}: {form: CartForm}) {
  const dispatch = useAppDispatch();
  const formatMoney = useFormatMoney();
  const {promoCode} = form.cart;
  const {quote, isCurrent} = form.cartQuote;
  const promo = isCurrent ? quote?.promo : null;
  return (
    <TextField
      {...form.getFieldProps(PROMO_CODE_FIELD)}
      label="Promo code"
      icon="tag-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_CODE_LENGTH}
      value={promoCode}
      onChangeText={code => dispatch(promoCodeChanged(code))}
      accessory={
        promoCode !== '' && (
          <View style={styles.promoAccessory}>
            {promo && (
              <Badge
                label={describePromo(promo, formatMoney)}
                tone="success"
                isUppercase
              />
            )}
            <FieldButton
              label="Remove promo code"
              icon="close-circle"
              onPress={() => dispatch(promoCodeChanged(''))}
            />
          </View>
        )
      }
    />
  );
}

/** The scrolling part of the cart. */
export function CartFields({form}: {form: CartForm}) {
  const dispatch = useAppDispatch();
  const {acceptPromos} = useWorkspace().event;
  const ticketTypes = useTicketTypes().currentData?.items;
  const {cart, getFieldProps} = form;
  const waiverCount = countUnaddressedWaivers(cart);

  return (
    <ScrollContent ref={form.scrollRef}>
      <View ref={form.contentRef} collapsable={false} style={styles.content}>
        {cart.lines.map(line => (
          <CartLineCard
            key={line.ticketTypeId}
            line={line}
            maxQuantity={getMaxQuantity(
              ticketTypes?.find(({id}) => id === line.ticketTypeId) ?? {
                remainingCount: null,
              },
            )}
            getFieldProps={getFieldProps}
          />
        ))}
        <TextField
          {...EMAIL_INPUT_PROPS}
          {...getFieldProps(CUSTOMER_EMAIL_FIELD)}
          label="Customer e-mail (optional)"
          shortPlaceholder="Customer e-mail"
          value={cart.customerEmail}
          onChangeText={email => dispatch(customerEmailChanged(email))}
        />
        {waiverCount > 0 && (
          <Notice
            icon="file-sign"
            message={`Add an e-mail address to send ${formatCount(waiverCount, 'waiver link')}.`}
          />
        )}
        {acceptPromos && <PromoField form={form} />}
        <CartTotals cartQuote={form.cartQuote} />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  promoAccessory: {flexDirection: 'row', alignItems: 'center'},
});
