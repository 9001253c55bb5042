import {useEffect, useState} from 'react';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {ReaderSheet} from '../../../components/ReaderSheet';
import {Screen} from '../../../components/Screen';
import {StackHeader} from '../../../components/StackHeader';
import {StatusMessage} from '../../../components/StatusMessage';
import {
  chooseMethod,
  startOnReader,
} from '../../../features/checkout/openPayment';
import type {PaymentState} from '../../../features/checkout/paymentState';
import type {FailedStep} from '../../../features/checkout/paymentStep';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useServices} from '../../../hooks/useServices';
import {useAppDispatch} from '../../../redux/hooks';
import {FAILURES} from '../failures';
import {useAmountDue} from '../useAmountDue';
import {OtherMethodButton} from './PaymentButtons';
import {ReservationNotice} from './ReservationNotice';

interface Props {
  state: PaymentState;
  step: FailedStep;
}

export function FailedView({state, step}: Props) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const isOffline = useIsOffline();
  const amount = useAmountDue(state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {icon, tone, title, message, prefersDetail, canRetry, canChangeReader} =
    FAILURES[step.reason];

  useEffect(() => {
    if (tone !== 'neutral') {
      haptics.trigger('error');
    }
  }, [haptics, tone]);

  return (
    <Screen
      header={<StackHeader title="Payment" />}
      footer={
        <ActionBar isTransparent>
          {canRetry && (
            <Button
              label={`Try again · ${amount}`}
              isDisabled={isOffline}
              onPress={() => dispatch(chooseMethod(step.method))}
            />
          )}
          <OtherMethodButton variant={canRetry ? 'secondary' : 'primary'} />
        </ActionBar>
      }>
      <StatusMessage
        icon={icon}
        tone={tone}
        title={title}
        message={(prefersDetail && step.detail) || message}>
        {canChangeReader && (
          <Button
            label="Choose another reader"
            variant="link"
            isDisabled={isOffline}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <ReservationNotice snapshot={state.snapshot} prefix="Not charged." />
      </StatusMessage>
      {isSheetOpen && (
        <ReaderSheet
          onSelected={readerId => dispatch(startOnReader(readerId))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
