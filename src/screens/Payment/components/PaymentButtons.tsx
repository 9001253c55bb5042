import {Button} from '../../../components/Button';
import {
  commandIssued,
  formOpened,
} from '../../../features/checkout/paymentSlice';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useAppDispatch} from '../../../redux/hooks';

export function CancelPaymentButton({isDisabled}: {isDisabled?: boolean}) {
  const dispatch = useAppDispatch();
  return (
    <Button
      label="Cancel payment"
      variant="secondary"
      isDisabled={isDisabled}
      onPress={() => dispatch(commandIssued({type: 'cancel'}))}
    />
  );
}

interface OtherMethodProps {
  variant?: 'primary' | 'secondary' | 'link';
  isDisabled?: boolean;
}

export function OtherMethodButton({
  variant = 'secondary',
  isDisabled,
}: OtherMethodProps) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  return (
    <Button
      label="Pay another way"
      variant={variant}
      isDisabled={isDisabled || isOffline}
      onPress={() => dispatch(formOpened('methods'))}
    />
  );
}
