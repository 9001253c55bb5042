const COLORS = {
  page: '#EDEEF2',
  surface: '#FFFFFF',
  surfaceRaised: '#F0F1F5',
  border: '#DDDFE5',
  text: '#111827',
  textSecondary: '#5B6472',
  accent: '#2F5FCC',
  success: '#256B2A',
  successTint: '#E5EDE5',
  header: '#0B0E14',
  headerText: '#F0F2F5',
  headerTextSecondary: '#9CA3AF',
  headerAccent: '#8FB0FF',
};

const FONT_FAMILY =
  'Inter, -apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif';

function declareText(sizePx: number, weight: number, color: string): string {
  const lineHeightPx = Math.round(sizePx * (sizePx > 20 ? 1.2 : 1.45));
  return (
    `margin:0;font-family:${FONT_FAMILY};font-size:${sizePx}px;font-weight:${weight};` +
    `line-height:${lineHeightPx}px;color:${color};word-break:break-word;`
  );
}

const UPPERCASE = 'letter-spacing:1.2px;text-transform:uppercase;';

/** Values for `style` attributes: many mail clients drop style sheets. */
export const STYLES = {
  page: `margin:0;padding:0;background:${COLORS.page};`,
  header: `padding:28px 24px;border-radius:16px;background:${COLORS.header};`,
  headerLabel: declareText(11, 800, COLORS.headerAccent) + UPPERCASE,
  headerTitle: `${declareText(30, 800, COLORS.headerText)}padding:6px 0;letter-spacing:-0.6px;`,
  headerCaption: `${declareText(15, 500, COLORS.headerTextSecondary)}white-space:pre-line;`,
  card: `padding:20px 24px;border:1px solid ${COLORS.border};border-radius:16px;background:${COLORS.surface};`,
  label: declareText(11, 800, COLORS.textSecondary) + UPPERCASE,
  heading: `${declareText(22, 800, COLORS.text)}letter-spacing:-0.3px;`,
  amount: `${declareText(44, 800, COLORS.text)}letter-spacing:-1px;`,
  body: declareText(15, 500, COLORS.text),
  secondary: declareText(15, 500, COLORS.textSecondary),
  strong: declareText(18, 800, COLORS.text),
  caption: declareText(13, 500, COLORS.textSecondary),
  link: `color:${COLORS.accent};word-break:break-all;`,
  code: `${declareText(28, 800, COLORS.text)}padding:18px 0 18px 4px;border-radius:12px;background:${COLORS.surfaceRaised};letter-spacing:4px;`,
  badge: `${declareText(12, 700, COLORS.success)}padding:4px 8px;border-radius:8px;background:${COLORS.successTint};white-space:nowrap;`,
  buttonCell: `border-radius:16px;background:${COLORS.accent};`,
  button: `${declareText(16, 700, COLORS.surface)}display:block;padding:16px;text-decoration:none;`,
  rule: `border-top:1px solid ${COLORS.border};`,
  perforation: `border-top:2px dashed ${COLORS.border};`,
};
