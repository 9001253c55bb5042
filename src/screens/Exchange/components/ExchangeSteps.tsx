import {zodResolver} from '@hookform/resolvers/zod';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import type {
  CreateExchangeApiArg,
  Order,
  OrderRefunds,
  Ticket,
  TicketType,
} from '../../../api/generatedApi';
import {UnconfirmedRequest} from '../../../components/UnconfirmedRequest';
import {useCreateExchangeMutation} from '../../../features/exchanges/exchangesApi';
import {createHolderFormSchema} from '../../../features/exchanges/holderForm';
import {selectUnconfirmedExchange} from '../../../features/unconfirmedRequests/unconfirmedRequestsSlice';
import {useBackInterceptor} from '../../../hooks/useBackInterceptor';
import {useAppSelector} from '../../../redux/hooks';
import {ReviewStep} from './ReviewStep';
import {TicketStep} from './TicketStep';
import {TicketTypeStep} from './TicketTypeStep';

interface Props {
  order: Order;
  orderRefunds: OrderRefunds;
}

export function ExchangeSteps({order, orderRefunds}: Props) {
  const navigation = useNavigation();
  const [createExchange, creation] = useCreateExchangeMutation();
  const [ticket, setTicket] = useState<Ticket>();
  const [ticketType, setTicketType] = useState<TicketType>();
  // The form lives here, so that typed holder details survive a step back.
  const holderForm = useForm({
    resolver: zodResolver(createHolderFormSchema(ticketType)),
  });
  const unconfirmedExchange = useAppSelector(state =>
    selectUnconfirmedExchange(state, order.tickets),
  );

  function showPreviousStep() {
    if (creation.isLoading) {
      return;
    }
    creation.reset();
    if (ticketType) {
      setTicketType(undefined);
    } else {
      setTicket(undefined);
    }
  }
  useBackInterceptor(
    creation.isLoading || (ticket !== undefined && !unconfirmedExchange),
    showPreviousStep,
  );

  function chooseTicket(chosenTicket: Ticket) {
    setTicket(chosenTicket);
    holderForm.reset({
      name: chosenTicket.holderName ?? '',
      email: chosenTicket.holderEmail ?? '',
    });
  }

  async function sendExchange(exchangeArguments: CreateExchangeApiArg) {
    const {data: exchange} = await createExchange(exchangeArguments);
    if (exchange) {
      // Payment also explains an exchange that expired before a repeated request.
      const screen = exchange.status === 'completed' ? 'Receipt' : 'Payment';
      const params = {orderId: order.id, exchangeId: exchange.id};
      navigation.dispatch(StackActions.replace(screen, params));
    }
  }

  if (unconfirmedExchange) {
    return (
      <UnconfirmedRequest
        title="Exchange"
        idempotencyKey={unconfirmedExchange['idempotency-key']}
        isRetrying={creation.isLoading}
        onRetry={() => sendExchange(unconfirmedExchange)}
      />
    );
  }
  if (!ticket) {
    return (
      <TicketStep
        order={order}
        orderRefunds={orderRefunds}
        error={creation.error}
        onChoose={chooseTicket}
      />
    );
  }
  if (!ticketType) {
    return <TicketTypeStep ticket={ticket} onChoose={setTicketType} />;
  }
  return (
    <FormProvider {...holderForm}>
      <ReviewStep
        ticket={ticket}
        ticketType={ticketType}
        cards={orderRefunds.cards}
        creation={creation}
        onConfirm={sendExchange}
      />
    </FormProvider>
  );
}
