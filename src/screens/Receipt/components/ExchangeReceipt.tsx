import type {Exchange, Order} from '../../../api/generatedApi';
import {ExchangeCredit} from '../../../components/ExchangeCredit';
import {Notice} from '../../../components/Notice';
import {QueryState} from '../../../components/QueryState';
import {ScrollContent} from '../../../components/ScrollContent';
import {describeTenders} from '../../../features/checkout/paymentLabels';
import {useGetExchangeQuery} from '../../../features/exchanges/exchangesApi';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {ReceiptHeader} from './ReceiptHeader';
import {RecipientNotice} from './RecipientNotice';
import {TicketCarousel} from './TicketCarousel';

interface Props {
  order: Order;
  exchangeId: string;
  recipient: string | undefined;
}

export function ExchangeReceipt({order, exchangeId, recipient}: Props) {
  const formatMoney = useFormatMoney();
  const query = useGetExchangeQuery({exchangeId});

  function renderExchange(exchange: Exchange) {
    const {differenceCents, newTicketId, oldTicketTypeName} = exchange;
    const paidSentence =
      differenceCents > 0 ? `Paid ${formatMoney(differenceCents)}. ` : '';
    return (
      <ScrollContent>
        <ReceiptHeader
          title="Exchanged"
          subtitle={describeTenders(order, exchangeId)}
        />
        <ExchangeCredit exchange={exchange} />
        <TicketCarousel
          tickets={order.tickets.filter(({id}) => id === newTicketId)}
        />
        <Notice
          message={`${paidSentence}The ${oldTicketTypeName} QR code no longer works.`}
        />
        <RecipientNotice order={order} recipient={recipient} />
      </ScrollContent>
    );
  }

  return <QueryState query={query}>{renderExchange}</QueryState>;
}
