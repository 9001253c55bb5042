import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';

const FONT_BASE64 = readFileSync(
  createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  ),
  'base64',
);

export const CARD_FORM_COLORS = {
  light: {
    background: '#EDEEF2',
    surface: '#FFFFFF',
    border: '#E5E5E5',
    text: '#111827',
    textSecondary: '#5B6472',
    accent: '#2F5FCC',
    accentFill: '#2F5FCC',
    danger: '#A84020',
  },
  dark: {
    background: '#0B0E14',
    surface: '#1A1D23',
    border: '#313439',
    text: '#F0F2F5',
    textSecondary: '#9CA3AF',
    accent: '#8FB0FF',
    accentFill: '#3B6AD9',
    danger: '#FF8A73',
  },
};

function declareVariables(colors: Record<string, string>): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const CARD_FORM_STYLES = `
@font-face {
  font-family: Inter; font-weight: 100 900;
  src: url(data:font/woff2;base64,${FONT_BASE64}) format('woff2');
}
:root { ${declareVariables(CARD_FORM_COLORS.light)} }
@media (prefers-color-scheme: dark) {
  :root { ${declareVariables(CARD_FORM_COLORS.dark)} }
}
* { box-sizing: border-box; }
body {
  margin: 0; background: var(--background); color: var(--text);
  font: 500 15px/1.4 Inter, system-ui, sans-serif;
}
form {
  display: flex; flex-direction: column; gap: 12px;
  max-width: 640px; min-height: 100dvh; margin: 0 auto; padding: 12px 20px 20px;
}
.fields { display: grid; grid-template-columns: 1fr 1fr; gap: 16px 12px; }
.wide { grid-column: 1 / -1; }
.label {
  display: block; margin-bottom: 8px; color: var(--textSecondary);
  font-size: 11px; font-weight: 800; letter-spacing: 1px; text-transform: uppercase;
}
.input {
  display: block; width: 100%; height: 52px; padding: 0 16px; outline: none;
  border: 1px solid var(--border); border-radius: 12px;
  background: var(--surface); color: var(--text);
  font: inherit; font-size: 16px; font-weight: 600; font-variant-numeric: tabular-nums;
}
.input::placeholder { color: var(--textSecondary); font-weight: 500; opacity: 1; }
.input:focus, .input.braintree-hosted-fields-focused {
  border-color: var(--accent); box-shadow: 0 0 0 1px var(--accent);
}
.input[aria-invalid=true], .input.braintree-hosted-fields-invalid {
  border-color: var(--danger); box-shadow: none;
}
#error {
  margin: 0; padding: 12px 16px; border-radius: 12px; color: var(--danger);
  border: 1px solid color-mix(in srgb, var(--danger) 26%, transparent);
  background: color-mix(in srgb, var(--danger) 12%, var(--surface));
  font-weight: 600;
}
#error:empty { display: none; }
.note {
  display: flex; gap: 8px; align-items: center; justify-content: center;
  margin: auto 0 0; padding-top: 8px; color: var(--textSecondary); font-size: 13px;
}
.note svg { flex: none; width: 16px; height: 16px; fill: none; stroke: currentColor; stroke-width: 2; }
button { border: 0; font: inherit; cursor: pointer; -webkit-tap-highlight-color: transparent; }
button:active { opacity: 0.8; }
button:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
#submit {
  flex: none; height: 56px; border-radius: 16px; background: var(--accentFill); color: #FFFFFF;
  font-size: 16px; font-weight: 700; font-variant-numeric: tabular-nums;
}
#submit:disabled { opacity: 0.55; cursor: default; }
`;
