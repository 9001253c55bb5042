import {ROLE_LABELS} from '../formatting.ts';
import type {InvitationRow} from '../queries.ts';
import {STYLES} from '../styles.ts';
import {compileMessage, TABLE, type MailContent} from '../template.ts';

interface InvitationView {
  roleLabel: string;
  steps: {number: number; text: string}[];
}

const renderMessage = compileMessage<InvitationView>({
  html: `{{#> card}}
  <p style="${STYLES.label}">Your role</p>
  <p style="${STYLES.heading}">{{roleLabel}}</p>
{{/card}}
{{#> card}}
  <p style="${STYLES.label}">How to sign in</p>
  ${TABLE}
  {{#each steps}}
    <tr valign="top">
      <td width="28" style="${STYLES.body}${STYLES.link}padding-top:10px;font-weight:800;">{{number}}</td>
      <td style="${STYLES.body}padding-top:10px;">{{text}}</td>
    </tr>
  {{/each}}
  </table>
{{/card}}`,
  text: `Your role: {{roleLabel}}

How to sign in
{{#each steps}}
{{number}}. {{text}}
{{/each}}`,
});

export function renderInvitation(
  {organizationName, role}: InvitationRow,
  {email, invitedBy}: {email: string; invitedBy: string},
): MailContent {
  const steps = [
    'Open the Foyer app on your phone or tablet.',
    `Choose “E-mail code” and enter ${email}.`,
    'Type the 6-digit code that we e-mail you.',
  ];
  return renderMessage({
    subject: `Join ${organizationName} on Foyer`,
    sender: organizationName,
    title: 'You’re on the team',
    caption: `${invitedBy} added you to the box office of ${organizationName}.`,
    footer: 'Not expecting this? You can ignore this e-mail.',
    roleLabel: ROLE_LABELS[role],
    steps: steps.map((text, index) => ({number: index + 1, text})),
  });
}
