import {Animated, View, type StyleProp, type ViewStyle} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {
  selectSubtotalCents,
  selectTicketCount,
} from '../../../features/cart/cartSlice';
import {useEntranceAnimation} from '../../../hooks/useEntranceAnimation';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {useAppSelector} from '../../../redux/hooks';
import {
  createStyles,
  radii,
  spacing,
  useTheme,
  withAlpha,
} from '../../../styles';
import {formatCount} from '../../../utils/text';

interface Props {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

function VisibleBar({
  ticketCount,
  onPress,
  style,
}: Props & {ticketCount: number}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const subtotal = useFormatMoney()(useAppSelector(selectSubtotalCents));
  const progress = useEntranceAnimation();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [spacing.xxl, 0],
  });

  return (
    <Animated.View
      style={[style, {opacity: progress, transform: [{translateY}]}]}>
      <Touchable
        aria-label={`Checkout, ${formatCount(ticketCount, 'ticket')}, ${subtotal}`}
        onPress={onPress}
        style={styles.bar}>
        <View style={styles.count}>
          <Text variant="button" color="onAccentFill" isNumeric>
            {ticketCount}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="button" color="onAccentFill">
            Checkout
          </Text>
          <Text variant="button" color="onAccentFill" isNumeric>
            {subtotal}
          </Text>
        </View>
        <Icon name="chevron-right" size={24} color={colors.onAccentFill} />
      </Touchable>
    </Animated.View>
  );
}

/** Slides in with the cart's first ticket. */
export function CheckoutBar(props: Props) {
  const ticketCount = useAppSelector(selectTicketCount);
  return ticketCount > 0 ? (
    <VisibleBar {...props} ticketCount={ticketCount} />
  ) : null;
}

const useStyles = createStyles(({colors}) => ({
  bar: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.card + 2,
    backgroundColor: colors.accentFill,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  count: {
    minWidth: 34,
    minHeight: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.badge + 2,
    backgroundColor: withAlpha(colors.black, 0.2),
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginLeft: spacing.sm,
  },
}));
