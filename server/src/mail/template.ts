import Handlebars from 'handlebars';
import type {SendMailOptions} from 'nodemailer';
import {STYLES} from './styles.ts';

const handlebars = Handlebars.create();

/** A full-width layout table. Outlook lays out nothing else reliably. */
export const TABLE =
  '<table role="presentation" width="100%" cellpadding="0" cellspacing="0" border="0">';

handlebars.registerPartial({
  layout: `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="only light">
<title>{{subject}}</title>
</head>
<body style="${STYLES.page}">
${TABLE}<tr><td align="center" style="${STYLES.page}padding:24px 12px;">
<!--[if mso]><table role="presentation" width="520"><tr><td><![endif]-->
<div style="max-width:520px;text-align:left;">${TABLE}
  <tr><td style="${STYLES.header}">
    <p style="${STYLES.headerLabel}">{{sender}}</p>
    <h1 style="${STYLES.headerTitle}">{{title}}</h1>
    <p style="${STYLES.headerCaption}">{{caption}}</p>
  </td></tr>
  {{> @partial-block}}
  <tr><td align="center" style="${STYLES.caption}padding:20px 24px 0;">{{footer}}</td></tr>
</table></div>
<!--[if mso]></td></tr></table><![endif]-->
</td></tr></table>
</body>
</html>`,

  card: `<tr><td height="12"></td></tr>
<tr><td style="${STYLES.card}">{{> @partial-block}}</td></tr>`,

  code: `<div style="padding:8px 0 16px;">${TABLE}
<tr><td align="center" style="${STYLES.code}">{{code}}</td></tr>
</table></div>`,
});

/** What every message shows around its own content. */
export interface Layout {
  subject: string;
  /** The organization, or Foyer itself. */
  sender: string;
  title: string;
  caption: string;
  footer: string;
}

export type MailContent = Pick<SendMailOptions, 'subject' | 'html' | 'text'>;

/**
 * Compiles the Handlebars sources of a message's two parts. Values are escaped
 * in the HTML part, and a value that the view lacks throws.
 */
export function compileMessage<View>(sources: {html: string; text: string}) {
  const renderHtml = handlebars.compile(
    `{{#> layout}}${sources.html}{{/layout}}`,
    {
      strict: true,
      preventIndent: true,
    },
  );
  const renderText = handlebars.compile(
    `{{title}}\n{{caption}}\n\n${sources.text}\n\n{{footer}}\n`,
    {strict: true, noEscape: true},
  );
  return (view: Layout & View): MailContent => ({
    subject: view.subject,
    html: renderHtml(view),
    text: renderText(view),
  });
}
