import {getPaymentStep} from '../../features/checkout/paymentStep';
import type {RootStackScreenProps} from '../../navigation/types';
import {CardFormView} from './components/CardFormView';
import {ExpiredView} from './components/ExpiredView';
import {FailedView} from './components/FailedView';
import {LeaveDialog} from './components/LeaveDialog';
import {MethodsView} from './components/MethodsView';
import {ReadersView} from './components/ReadersView';
import {ReaderView} from './components/ReaderView';
import {UnknownView} from './components/UnknownView';
import {VoucherView} from './components/VoucherView';
import {WorkingView} from './components/WorkingView';
import {usePaymentFlow} from './usePaymentFlow';

export function PaymentScreen(props: RootStackScreenProps<'Payment'>) {
  const {state, requestLeave, isConfirmingLeave, closeConfirmation} =
    usePaymentFlow(props);
  const step = getPaymentStep(state);

  function renderStep() {
    switch (step.name) {
      case 'working':
        return <WorkingView state={state} activity={step.activity} />;
      case 'reader':
        return <ReaderView state={state} readerId={step.readerId} />;
      case 'card_form':
        return <CardFormView key={step.paymentId} {...step} />;
      case 'unknown':
        return <UnknownView state={state} unreachable={step.unreachable} />;
      case 'failed':
        return <FailedView state={state} step={step} />;
      case 'methods':
        return <MethodsView state={state} />;
      case 'voucher':
        return <VoucherView state={state} />;
      case 'readers':
        return <ReadersView />;
      case 'expired':
        return <ExpiredView state={state} onLeave={requestLeave} />;
    }
  }

  return (
    <>
      {renderStep()}
      {isConfirmingLeave && state.outcome === null && (
        <LeaveDialog state={state} onClose={closeConfirmation} />
      )}
    </>
  );
}
