import {STYLES} from '../styles.ts';
import {compileMessage, TABLE} from '../template.ts';

/** The image has twice this size, for dense screens. */
export const QR_SIZE_PX = 232;

export interface FormattedRow {
  label: string;
  amount: string;
}

export interface ReceiptTicket {
  ticketTypeName: string;
  holderName: string | null;
  isCheckedIn: boolean;
  /** For example "Ticket 1 of 3". */
  positionLabel: string;
  contentId: string;
}

interface ReceiptView {
  eventName: string;
  tickets: ReceiptTicket[];
  lines: FormattedRow[];
  charges: FormattedRow[];
  total: FormattedRow[];
  payments: FormattedRow[];
  adjustments: FormattedRow[];
}

function buildHtmlRows(
  listName: keyof ReceiptView,
  labelStyle: string,
  amountStyle = labelStyle,
) {
  return `${TABLE}{{#each ${listName}}}<tr valign="top">
    <td style="${labelStyle}padding:3px 12px 3px 0;">{{label}}</td>
    <td align="right" style="${amountStyle}padding:3px 0;white-space:nowrap;">{{amount}}</td>
  </tr>{{/each}}</table>`;
}

function buildTextRows(listName: keyof ReceiptView) {
  return `{{#each ${listName}}}\n{{label}}: {{amount}}\n{{/each}}`;
}

const RULE = `<div style="margin:10px 0;${STYLES.rule}"></div>`;

export const renderReceiptMessage = compileMessage<ReceiptView>({
  html: `{{#each tickets}}
{{#> card}}
  ${TABLE}<tr valign="top">
    <td style="padding-bottom:16px;">
      <p style="${STYLES.label}">{{@root.eventName}}</p>
      <p style="${STYLES.heading}">{{ticketTypeName}}</p>
      {{#if holderName}}<p style="${STYLES.body}">{{holderName}}</p>{{/if}}
    </td>
    <td align="right">{{#if isCheckedIn}}<span style="${STYLES.badge}">Checked in</span>{{/if}}</td>
  </tr><tr><td colspan="2" align="center" style="${STYLES.perforation}padding-top:4px;">
    <img src="cid:{{contentId}}" width="${QR_SIZE_PX}" height="${QR_SIZE_PX}" alt="QR code of {{positionLabel}}" style="display:block;">
    <p style="${STYLES.caption}">{{positionLabel}}</p>
  </td></tr></table>
{{/card}}
{{/each}}
{{#> card}}
  <p style="${STYLES.label}padding-bottom:6px;">Receipt</p>
  {{#if lines}}${buildHtmlRows('lines', STYLES.body)}${RULE}{{/if}}
  ${buildHtmlRows('charges', STYLES.secondary, STYLES.body)}
  ${RULE}
  ${buildHtmlRows('total', STYLES.strong)}
  ${buildHtmlRows('payments', STYLES.caption)}
{{/card}}
{{#if adjustments}}
{{#> card}}
  <p style="${STYLES.label}padding-bottom:6px;">Since your purchase</p>
  ${buildHtmlRows('adjustments', STYLES.body)}
{{/card}}
{{/if}}`,

  text: `{{#if tickets}}
Tickets (the QR codes are this e-mail’s images)
{{#each tickets}}
{{positionLabel}}: {{ticketTypeName}}{{#if holderName}}, {{holderName}}{{/if}}{{#if isCheckedIn}} (checked in){{/if}}
{{/each}}

{{/if}}
Receipt
${buildTextRows('lines')}
${buildTextRows('charges')}
${buildTextRows('total')}
${buildTextRows('payments')}
{{#if adjustments}}

Since your purchase
${buildTextRows('adjustments')}
{{/if}}`,
});
