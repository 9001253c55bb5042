import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionBar} from '../../components/ActionBar';
import {Button} from '../../components/Button';
import {EmailReceiptDialog} from '../../components/EmailReceiptDialog';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useGetOrderQuery} from '../../features/orders/ordersApi';
import {useIsOffline} from '../../hooks/useIsOffline';
import type {RootStackScreenProps} from '../../navigation/types';
import {ExchangeReceipt} from './components/ExchangeReceipt';
import {SaleReceipt} from './components/SaleReceipt';

export function ReceiptScreen({
  navigation,
  route,
}: RootStackScreenProps<'Receipt'>) {
  const {orderId, exchangeId, isNewSale} = route.params;
  const query = useGetOrderQuery({orderId});
  const order = query.currentData;
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [recipient, setRecipient] = useState<string>();

  function closeReceipt() {
    if (isNewSale) {
      navigation.popTo('Home', {screen: 'Sell'});
    } else {
      navigation.popTo('OrderDetail', {orderId});
    }
  }

  return (
    <Screen
      footer={
        <ActionBar isRow>
          <Button
            label="E-mail"
            accessibilityLabel="E-mail receipt"
            icon="email-outline"
            variant="secondary"
            isDisabled={!order || isOffline}
            onPress={() => setIsDialogOpen(true)}
          />
          <Button
            label={isNewSale ? 'New sale' : 'Done'}
            onPress={closeReceipt}
            style={styles.closeButton}
          />
        </ActionBar>
      }>
      <QueryState query={query}>
        {loadedOrder =>
          exchangeId ? (
            <ExchangeReceipt
              order={loadedOrder}
              exchangeId={exchangeId}
              recipient={recipient}
            />
          ) : (
            <SaleReceipt order={loadedOrder} recipient={recipient} />
          )
        }
      </QueryState>
      {isDialogOpen && order && (
        <EmailReceiptDialog
          order={order}
          onSent={setRecipient}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  closeButton: {flexGrow: 1, flexShrink: 1},
});
