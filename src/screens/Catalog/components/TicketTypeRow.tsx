import {memo} from 'react';
import {View} from 'react-native';
import {formatStockShortage} from '../../../api/errorMessages';
import type {TicketType} from '../../../api/generatedApi';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {getMaxQuantity} from '../../../features/cart/cartLines';
import {
  quantityChanged,
  selectQuantity,
  ticketAdded,
} from '../../../features/cart/cartSlice';
import {MAX_LINE_QUANTITY} from '../../../features/cart/cartState';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useServices} from '../../../hooks/useServices';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {createStyles, radii, sizes, spacing, useTheme} from '../../../styles';
import {formatInteger} from '../../../utils/text';

const LOW_STOCK_COUNT = 10;

function describeStock(remainingCount: number | null, quantity: number) {
  if (remainingCount !== null && remainingCount <= LOW_STOCK_COUNT) {
    return {text: formatStockShortage(remainingCount), isWarning: true};
  }
  if (quantity === MAX_LINE_QUANTITY) {
    return {text: `Limit ${MAX_LINE_QUANTITY}`, isWarning: true};
  }
  const text =
    remainingCount === null
      ? 'No limit'
      : `${formatInteger(remainingCount)} left`;
  return {text, isWarning: false};
}

/** Subscribes to its own quantity only, so adding a ticket renders no other row. */
export const TicketTypeRow = memo(function TicketTypeRowView({
  ticketType,
}: {
  ticketType: TicketType;
}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const {haptics} = useServices();
  const dispatch = useAppDispatch();
  const quantity = useAppSelector(state =>
    selectQuantity(state, ticketType.id),
  );
  const price = useFormatMoney()(ticketType.priceCents);
  const stock = describeStock(ticketType.remainingCount, quantity);
  const maxQuantity = getMaxQuantity(ticketType);
  // A line whose open order holds the last tickets keeps its stepper.
  const isSoldOut = maxQuantity === 0 && quantity === 0;

  function addTicket() {
    haptics.trigger(quantity < maxQuantity ? 'selection' : 'warning');
    dispatch(ticketAdded(ticketType));
  }

  function changeQuantity(nextQuantity: number) {
    haptics.trigger('selection');
    dispatch(
      quantityChanged({ticketTypeId: ticketType.id, quantity: nextQuantity}),
    );
  }

  return (
    <Card
      isSelected={quantity > 0}
      style={[styles.card, isSoldOut && styles.soldOutCard]}>
      <Touchable
        aria-label={`${ticketType.name}, ${price}, ${stock.text}`}
        accessibilityHint="Adds one to the cart"
        disabled={isSoldOut}
        onPress={addTicket}
        style={[styles.main, isSoldOut && styles.soldOutMain]}>
        <View style={styles.details}>
          <Text
            variant="rowTitle"
            color={isSoldOut ? 'textSecondary' : 'text'}
            numberOfLines={3}>
            {ticketType.name}
          </Text>
          <View style={styles.priceRow}>
            <Text
              variant="bodyStrong"
              color={isSoldOut ? 'textSecondary' : 'text'}
              isNumeric>
              {price}
            </Text>
            {!isSoldOut && stock.isWarning && (
              <Badge label={stock.text} tone="warning" />
            )}
            {!stock.isWarning && <Text variant="caption">{stock.text}</Text>}
            {!isSoldOut && ticketType.hasWaiver && (
              <Text variant="caption">
                {stock.isWarning ? 'Waiver' : '· Waiver'}
              </Text>
            )}
          </View>
        </View>
        {isSoldOut && <Badge label={stock.text} isUppercase />}
        {!isSoldOut && quantity === 0 && (
          <View style={styles.addIcon}>
            <Icon name="plus" color={colors.accent} />
          </View>
        )}
      </Touchable>
      {quantity > 0 && (
        <View style={styles.stepper}>
          <Stepper
            itemName={ticketType.name}
            value={quantity}
            maxValue={maxQuantity}
            onChange={changeQuantity}
          />
        </View>
      )}
    </Card>
  );
});

const useStyles = createStyles(({colors}) => ({
  card: {flexGrow: 1, flexDirection: 'row', padding: 0},
  soldOutCard: {backgroundColor: 'transparent'},
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  // Greyed by color instead of opacity, which keeps the text's contrast.
  soldOutMain: {opacity: 1},
  details: {flex: 1, gap: 3},
  priceRow: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  addIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  stepper: {
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    paddingRight: spacing.lg,
  },
}));
