import {formatMoney} from '../formatting.ts';
import type {VoucherMailRow} from '../queries.ts';
import {STYLES} from '../styles.ts';
import {compileMessage, type MailContent} from '../template.ts';

const USAGE =
  'Give this code at the box office when you pay. Whatever you don’t spend stays on the voucher.';

const renderMessage = compileMessage<{code: string; balance: string}>({
  html: `{{#> card}}
  <p style="${STYLES.label}">Balance</p>
  <p style="${STYLES.amount}padding-bottom:16px;">{{balance}}</p>
  <p style="${STYLES.label}">Voucher code</p>
  {{> code}}
  <p style="${STYLES.secondary}">${USAGE}</p>
{{/card}}`,
  text: `Balance: {{balance}}\nVoucher code: {{code}}\n\n${USAGE}`,
});

export function renderVoucher(voucher: VoucherMailRow): MailContent {
  const {organizationName, orderNumber, code} = voucher;
  const balance = formatMoney(voucher.balanceCents, voucher.currency);
  const origin = orderNumber ? `Credit from order ${orderNumber}. ` : '';
  return renderMessage({
    subject: `Your ${balance} voucher from ${organizationName}`,
    sender: organizationName,
    title: 'Your voucher',
    caption: `${origin}Good for any event by ${organizationName}.`,
    footer: 'Anyone with the code can spend it, so keep it to yourself.',
    code,
    balance,
  });
}
