import {STYLES} from '../styles.ts';
import {compileMessage, type MailContent} from '../template.ts';

const USAGE =
  'It works once, within {{lifetimeMinutes}} minutes. Nobody from your team will ask you for it.';

const renderMessage = compileMessage<{code: string; lifetimeMinutes: number}>({
  html: `{{#> card}}
  <p style="${STYLES.label}">Sign-in code</p>
  {{> code}}
  <p style="${STYLES.secondary}">${USAGE}</p>
{{/card}}`,
  text: `{{code}}\n\n${USAGE}`,
});

export function renderSignInCode(
  code: string,
  lifetimeMinutes: number,
): MailContent {
  return renderMessage({
    subject: `${code} is your Foyer sign-in code`,
    sender: 'Foyer',
    title: 'Your sign-in code',
    caption: 'Enter it on the device where you asked for it.',
    footer: 'Didn’t ask for a code? You can ignore this e-mail.',
    code,
    lifetimeMinutes,
  });
}
