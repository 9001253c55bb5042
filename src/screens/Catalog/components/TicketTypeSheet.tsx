import {useNavigation} from '@react-navigation/native';
import type {ComponentProps} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {BottomSheet} from '../../../components/BottomSheet';
import {EmptyState} from '../../../components/EmptyState';
import {QueryState} from '../../../components/QueryState';
import {useIsWideWindow} from '../../../hooks/useIsWideWindow';
import {useTicketTypes} from '../../../hooks/useTicketTypes';
import {spacing} from '../../../styles';
import {CheckoutBar} from './CheckoutBar';
import {TicketTypeList} from './TicketTypeList';

const ESTIMATED_ROW_HEIGHT = 88;
const CHECKOUT_BAR_HEIGHT = 72;
const MIN_BODY_HEIGHT = 220;

interface Props extends Pick<
  ComponentProps<typeof BottomSheet>,
  'title' | 'label' | 'leading' | 'onClose'
> {
  ticketTypeIds: string[];
}

/** The ticket types that include a guest or admit to a session. */
export function TicketTypeSheet({ticketTypeIds, ...sheetProps}: Props) {
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();
  const {fontScale} = useWindowDimensions();
  const query = useTicketTypes();
  const includedIds = new Set(ticketTypeIds);

  // A virtualized list has no height of its own. The estimate leaves room for
  // the checkout bar, so that rows stay under the finger when it appears.
  const height =
    Math.max(
      ticketTypeIds.length * ESTIMATED_ROW_HEIGHT + CHECKOUT_BAR_HEIGHT,
      MIN_BODY_HEIGHT,
    ) * fontScale;

  function openCart() {
    sheetProps.onClose();
    if (!isWideWindow) {
      navigation.navigate('Cart');
    }
  }

  return (
    <BottomSheet {...sheetProps}>
      <View style={[styles.body, {height}]}>
        <QueryState query={query}>
          {({items}) => {
            const ticketTypes = items.filter(({id}) => includedIds.has(id));
            return ticketTypes.length > 0 ? (
              <TicketTypeList data={ticketTypes} />
            ) : (
              <EmptyState
                icon="ticket-outline"
                title="No tickets on sale"
                message="The Sell tab lists every ticket for this event."
              />
            );
          }}
        </QueryState>
        <CheckoutBar onPress={openCart} style={styles.checkoutBar} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: {flexShrink: 1},
  checkoutBar: {paddingHorizontal: spacing.xl, paddingBottom: spacing.md},
});
