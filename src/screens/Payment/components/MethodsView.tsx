import {NavigationCard} from '../../../components/NavigationCard';
import {PAYMENT_METHODS} from '../../../components/paymentMethods';
import {Screen} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {StackHeader} from '../../../components/StackHeader';
import {chooseMethod} from '../../../features/checkout/openPayment';
import type {PaymentState} from '../../../features/checkout/paymentState';
import {useIsOffline} from '../../../hooks/useIsOffline';
import {useAppDispatch} from '../../../redux/hooks';
import {AmountDueCard} from './AmountDueCard';
import {ReservationNotice} from './ReservationNotice';

export function MethodsView({state}: {state: PaymentState}) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  return (
    <Screen header={<StackHeader title="Choose how to pay" />}>
      <ScrollContent>
        <AmountDueCard state={state} />
        {PAYMENT_METHODS.map(({value, label, description, icon}) => (
          <NavigationCard
            key={value}
            icon={icon}
            title={label}
            subtitle={description}
            isDisabled={isOffline}
            onPress={() => dispatch(chooseMethod(value))}
          />
        ))}
        <ReservationNotice snapshot={state.snapshot} />
      </ScrollContent>
    </Screen>
  );
}
