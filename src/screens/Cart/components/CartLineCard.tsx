import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {quantityChanged} from '../../../features/cart/cartSlice';
import type {CartLine} from '../../../features/cart/cartState';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {useServices} from '../../../hooks/useServices';
import {useAppDispatch} from '../../../redux/hooks';
import {spacing} from '../../../styles';
import type {CartForm} from '../useCartForm';
import {HolderFields} from './HolderFields';

interface Props extends Pick<CartForm, 'getFieldProps'> {
  line: CartLine;
  maxQuantity: number;
}

export function CartLineCard({line, maxQuantity, getFieldProps}: Props) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const isLargeText = useIsLargeText();
  const price = useFormatMoney()(line.priceCents);

  function changeQuantity(quantity: number) {
    haptics.trigger('selection');
    dispatch(quantityChanged({ticketTypeId: line.ticketTypeId, quantity}));
  }

  return (
    <Card style={styles.card}>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <View style={[styles.titles, !isLargeText && styles.inlineTitles]}>
          <Text variant="rowTitle" numberOfLines={3}>
            {line.name}
          </Text>
          <Text variant="caption" isNumeric>
            {price} each{line.hasWaiver && ' · Waiver'}
          </Text>
        </View>
        <Stepper
          itemName={line.name}
          value={line.quantity}
          maxValue={maxQuantity}
          onChange={changeQuantity}
          variant="neutral"
        />
      </View>
      {line.holders.map((holder, index) => (
        <HolderFields
          key={index}
          line={line}
          holder={holder}
          index={index}
          getFieldProps={getFieldProps}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md, paddingVertical: 14},
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  stackedHeader: {alignItems: 'flex-start', gap: spacing.sm},
  titles: {gap: 2},
  inlineTitles: {flex: 1},
});
