import {setImmediate} from 'node:timers/promises';
import type {SendMailOptions} from 'nodemailer';
import {correction, generate, mode} from 'lean-qr';
import {toPngBuffer} from 'lean-qr/extras/node_export';
import type {Ticket} from '../../modules/orders/schemas.ts';
import type {Payment} from '../../modules/payments/schemas.ts';
import type {Quote} from '../../modules/pricing/schemas.ts';
import {formatEventTime, formatMoney} from '../formatting.ts';
import type {
  AdjustmentRow,
  ReceiptHeaderRow,
  ReceiptLineRow,
} from '../queries.ts';
import {
  listAdjustmentRows,
  listChargeRows,
  listIncludedTaxRows,
  listLineRows,
  listPaymentRows,
  type AmountRow,
} from './receiptAmounts.ts';
import {QR_SIZE_PX, renderReceiptMessage} from './receiptTemplate.ts';

export interface Receipt extends ReceiptHeaderRow {
  totals: Quote;
  tickets: Ticket[];
  lines: ReceiptLineRow[];
  payments: Payment[];
  adjustments: AdjustmentRow[];
}

/** Gmail hides the HTML beyond about 100 KB, and mail servers limit attachments. */
const MAX_TICKETS_PER_EMAIL = 30;

/** Leaves out refunded and exchanged tickets, whose codes no longer admit anyone. */
function listLiveTickets({tickets, number}: Receipt) {
  const liveTickets = tickets.flatMap(({qrToken, status, ...ticket}, offset) =>
    qrToken && (status === 'valid' || status === 'checked_in')
      ? [{...ticket, qrToken, offset, isCheckedIn: status === 'checked_in'}]
      : [],
  );
  return liveTickets.map((ticket, index) => ({
    ...ticket,
    position: index + 1,
    positionLabel: `Ticket ${index + 1} of ${liveTickets.length}`,
    contentId: `${ticket.id}@foyer`,
    filename: `${number}-ticket-${index + 1}.png`,
  }));
}

type LiveTicket = ReturnType<typeof listLiveTickets>[number];

const QR_MODES = [mode.numeric, mode.alphaNumeric, mode.ascii, mode.utf8];

/** Has at least two pixels per displayed pixel, for high-density screens. */
function renderQrPng(text: string): Buffer {
  const code = generate(text, {
    minCorrectionLevel: correction.M,
    modes: QR_MODES,
  });
  const scale = Math.ceil((2 * QR_SIZE_PX) / code.size);
  return Buffer.from(toPngBuffer(code, {off: [255, 255, 255], scale}));
}

/** Renders one image at a time, so that a large order does not stall requests. */
async function renderQrAttachments(tickets: LiveTicket[]) {
  const attachments = [];
  for (const {qrToken, contentId, filename} of tickets) {
    attachments.push({cid: contentId, filename, content: renderQrPng(qrToken)});
    await setImmediate();
  }
  return attachments;
}

/** For example "tickets", or "tickets 31–60 of 75" when `tickets` are not all live ones. */
function describeContents(tickets: LiveTicket[], liveCount: number): string {
  const [firstTicket] = tickets;
  if (!firstTicket) {
    return 'receipt';
  }
  const {position} = firstTicket;
  const [noun, range] =
    tickets.length === 1
      ? ['ticket', position]
      : ['tickets', `${position}–${position + tickets.length - 1}`];
  return tickets.length === liveCount
    ? noun
    : `${noun} ${range} of ${liveCount}`;
}

/** `ticketOffset` indexes all of the order's tickets, so a refund between two e-mails skips none. */
export async function renderReceipt(
  receipt: Receipt,
  ticketOffset: number,
): Promise<{content: SendMailOptions; nextTicketOffset?: number}> {
  const {number, eventName, organizationName, totals, currency} = receipt;
  const liveTickets = listLiveTickets(receipt);
  const unsentTickets = liveTickets.filter(
    ({offset}) => offset >= ticketOffset,
  );
  const tickets = unsentTickets.slice(0, MAX_TICKETS_PER_EMAIL);
  const hasTickets = liveTickets.length > 0;
  const contents = describeContents(tickets, liveTickets.length);
  const formatRows = (rows: AmountRow[]) =>
    rows.map(({label, amountCents}) => ({
      label,
      amount: formatMoney(amountCents, currency),
    }));

  const content = renderReceiptMessage({
    subject: `Your ${contents} for ${eventName} (order ${number})`,
    sender: organizationName,
    title: `Your ${contents} for ${eventName}`,
    caption: `Order ${number}\n${formatEventTime(receipt.paidAt, receipt.timezone)}`,
    footer: hasTickets
      ? 'Show the QR code at the door. Each code works once, so share it only with its holder.'
      : 'This order has no valid tickets left.',
    eventName,
    tickets,
    lines: formatRows(listLineRows(receipt.lines)),
    charges: formatRows(listChargeRows(totals)),
    total: formatRows([{label: 'Total', amountCents: totals.totalCents}]),
    payments: formatRows([
      ...listIncludedTaxRows(totals),
      ...listPaymentRows(receipt.payments),
    ]),
    adjustments: formatRows(listAdjustmentRows(receipt.adjustments)),
  });
  return {
    content: {...content, attachments: await renderQrAttachments(tickets)},
    nextTicketOffset: unsentTickets[MAX_TICKETS_PER_EMAIL]?.offset,
  };
}
