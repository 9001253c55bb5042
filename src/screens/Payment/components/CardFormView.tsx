import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {ActionBar} from '../../../components/ActionBar';
import {EmptyState} from '../../../components/EmptyState';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {StackHeader} from '../../../components/StackHeader';
import {commandIssued} from '../../../features/checkout/paymentSlice';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useServices} from '../../../hooks/useServices';
import {useAppDispatch} from '../../../redux/hooks';
import type {CardEntryMessage} from '../../../services/cardEntry';
import {spacing} from '../../../styles';
import {CancelPaymentButton} from './PaymentButtons';

interface Props {
  paymentId: string;
  url: string;
}

export function CardFormView({paymentId, url}: Props) {
  const dispatch = useAppDispatch();
  const {CardEntryView} = useServices();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [formError, setFormError] = useState<string>();

  function handleMessage(message: CardEntryMessage) {
    if (message.type === 'error') {
      setFormError(message.message);
    } else {
      const cardToken = message.token;
      dispatch(commandIssued({type: 'confirm', paymentId, cardToken}));
    }
  }

  function reloadForm() {
    setFormError(undefined);
    setHasLoadFailed(false);
  }

  return (
    <Screen
      header={<StackHeader title="Enter card" />}
      footer={
        !isKeyboardVisible && (
          <ActionBar isTransparent>
            <CancelPaymentButton />
          </ActionBar>
        )
      }>
      {formError && (
        <Notice tone="danger" message={formError} style={styles.notice} />
      )}
      {hasLoadFailed ? (
        <EmptyState
          icon="credit-card-off-outline"
          tone="warning"
          title="The card form didn’t load"
          message="Nothing was charged. Check the connection and try again."
          action={{label: 'Reload form', onPress: reloadForm}}
        />
      ) : (
        <CardEntryView
          url={url}
          onMessage={handleMessage}
          onLoadError={() => setHasLoadFailed(true)}
          style={styles.form}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: spacing.xl, marginBottom: spacing.md},
  form: {flex: 1},
});
