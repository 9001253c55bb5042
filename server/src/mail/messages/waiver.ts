import type {WaiverRow} from '../queries.ts';
import {STYLES} from '../styles.ts';
import {compileMessage, TABLE, type MailContent} from '../template.ts';

const renderMessage = compileMessage<WaiverRow>({
  html: `{{#> card}}
  <p style="${STYLES.label}">{{eventName}}</p>
  <p style="${STYLES.heading}">{{ticketTypeName}}</p>
  {{#if holderName}}<p style="${STYLES.body}">{{holderName}}</p>{{/if}}
  <div style="padding:20px 0 16px;">${TABLE}<tr><td align="center" style="${STYLES.buttonCell}">
    <a href="{{waiverUrl}}" target="_blank" style="${STYLES.button}">Open the waiver</a>
  </td></tr></table></div>
  <p style="${STYLES.caption}">Or copy this address into your browser:<br>
    <a href="{{waiverUrl}}" target="_blank" style="${STYLES.link}">{{waiverUrl}}</a></p>
{{/card}}`,
  text: `{{eventName}}
{{ticketTypeName}}{{#if holderName}}, for {{holderName}}{{/if}}

Open the waiver: {{waiverUrl}}`,
});

export function renderWaiver(waiver: WaiverRow): MailContent {
  const {organizationName, ticketTypeName, holderName, orderNumber} = waiver;
  return renderMessage({
    ...waiver,
    subject: `Waiver for ${ticketTypeName}${holderName ? ` (${holderName})` : ''}`,
    sender: organizationName,
    title: 'Please sign the waiver',
    caption: 'The ticket holder needs to sign it before taking part.',
    footer: `Order ${orderNumber} · ${organizationName}`,
  });
}
