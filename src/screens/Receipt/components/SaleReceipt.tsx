import type {Order} from '../../../api/generatedApi';
import {Notice} from '../../../components/Notice';
import {PriceBreakdown} from '../../../components/PriceBreakdown';
import {ScrollContent} from '../../../components/ScrollContent';
import {describeTenders} from '../../../features/checkout/paymentLabels';
import {isActiveTicket} from '../../../features/orders/tickets';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatCount} from '../../../utils/text';
import {ReceiptHeader} from './ReceiptHeader';
import {RecipientNotice} from './RecipientNotice';
import {TicketCarousel} from './TicketCarousel';

interface Props {
  order: Order;
  recipient: string | undefined;
}

export function SaleReceipt({order, recipient}: Props) {
  const formatMoney = useFormatMoney();
  const totals = order.billing?.totals;
  // A sale that is resumed much later may have been refunded or exchanged since.
  const tickets = order.tickets.filter(isActiveTicket);
  const unsentWaiverCount = tickets.filter(
    ticket => ticket.hasWaiver && !ticket.holderEmail && !order.customerEmail,
  ).length;

  return (
    <ScrollContent>
      <ReceiptHeader
        title={
          totals?.totalCents
            ? `Paid ${formatMoney(totals.totalCents)}`
            : 'Tickets issued'
        }
        subtitle={describeTenders(order, null)}
      />
      <TicketCarousel tickets={tickets} />
      <RecipientNotice order={order} recipient={recipient} />
      {unsentWaiverCount > 0 && (
        <Notice
          icon="file-sign"
          message={`${formatCount(unsentWaiverCount, 'waiver link')} had no address to go to. Send it from the order in Lookup.`}
        />
      )}
      {totals && <PriceBreakdown quote={totals} />}
    </ScrollContent>
  );
}
