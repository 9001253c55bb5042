import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {requestDiscarded} from '../features/unconfirmedRequests/unconfirmedRequestsSlice';
import {useIsOffline} from '../hooks/useIsOffline';
import {useAppDispatch} from '../redux/hooks';
import {ActionBar} from './ActionBar';
import {Button} from './Button';
import {ConfirmDialog} from './ConfirmDialog';
import {Screen} from './Screen';
import {StackHeader} from './StackHeader';
import {StatusMessage} from './StatusMessage';

interface Props {
  title: 'Refund' | 'Exchange';
  amount?: string;
  idempotencyKey: string;
  isRetrying: boolean;
  onRetry(): unknown;
}

/** Replaces a form whose request got no answer, so that only that same request can be sent. */
export function UnconfirmedRequest({
  title,
  amount,
  idempotencyKey,
  isRetrying,
  onRetry,
}: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const noun = title.toLowerCase();

  function discardRequest() {
    dispatch(requestDiscarded(idempotencyKey));
    navigation.goBack();
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <ActionBar isTransparent>
          <Button
            label="Try again"
            isLoading={isRetrying}
            isDisabled={isOffline}
            onPress={onRetry}
          />
          <Button
            label="Stop trying"
            variant="secondary"
            isDisabled={isOffline || isRetrying}
            onPress={() => setIsDialogOpen(true)}
          />
        </ActionBar>
      }>
      <StatusMessage
        icon="cloud-question-outline"
        tone="warning"
        amount={amount}
        title={`${title} not confirmed`}
        message={`It may have gone through. Trying again is safe: the ${noun} is made only once.`}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title="Stop trying?"
          message={`If the ${noun} went through, the order lists it. Check there before you start another.`}
          confirmLabel="View order"
          onConfirm={discardRequest}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
