@font-face {
  font-family: Inter;
  font-weight: 100 900;
  src: url(/dev/inter.woff2) format('woff2');
}

:root {
  color-scheme: light dark;
  --background: light-dark(#edeef2, #0b0e14);
  --surface: light-dark(#fff, #1a1d23);
  --raised: light-dark(#f0f1f5, #21252e);
  --border: light-dark(#0000001a, #ffffff1a);
  --text: light-dark(#111827, #f0f2f5);
  --secondary: light-dark(#5b6472, #9ca3af);
  --accent: light-dark(#2f5fcc, #8fb0ff);
  --accent-fill: light-dark(#2f5fcc, #3b6ad9);
  --accent-tint: color-mix(in srgb, var(--accent) 12%, var(--surface));
  --success: light-dark(#256b2a, #5fd07a);
  --warning: light-dark(#8a5a00, #f5b942);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}
[hidden],
.badge:empty,
.column:empty {
  display: none !important;
}
:focus-visible,
label:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: -2px;
}
body {
  max-width: 1400px;
  margin: auto;
  padding: 24px 20px;
  background: var(--background);
  color: var(--text);
  font:
    500 15px/1.4 Inter,
    system-ui,
    sans-serif;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
h1 {
  font-size: 32px;
  font-weight: 800;
  letter-spacing: -0.8px;
  line-height: 1.1;
}
h2,
summary {
  font-size: 18px;
  font-weight: 800;
}
h3 {
  font-size: 16px;
  font-weight: 700;
}
ul {
  margin-top: 8px;
  list-style: none;
}
ul:empty::before {
  display: block;
  padding: 8px;
  color: var(--secondary);
  content: attr(data-empty);
}
summary {
  cursor: pointer;
}

header {
  display: flex;
  align-items: center;
  gap: 14px;
  margin-bottom: 20px;
}
header .button {
  margin-left: auto;
  background: var(--surface);
}
main {
  display: grid;
  grid-template-columns: 410px 1fr;
  align-items: start;
  gap: 12px;
}
.column {
  display: grid;
  gap: 12px;
}
.pair {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(380px, 100%), 1fr));
  gap: 12px;
}
.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.label {
  color: var(--secondary);
  font-size: 11px;
  font-weight: 800;
  letter-spacing: 1px;
  text-transform: uppercase;
}
.caption {
  color: var(--secondary);
  font-size: 13px;
}
.badge,
.banner {
  border: 1px solid color-mix(in srgb, var(--warning) 26%, transparent);
  background: color-mix(in srgb, var(--warning) 12%, transparent);
  color: var(--warning);
}
.badge {
  flex: none;
  padding: 2px 8px;
  border-radius: 8px;
  font-size: 11px;
  font-weight: 700;
}
.banner {
  margin-bottom: 12px;
  padding: 14px 20px;
  border-radius: 16px;
}
.button,
fieldset label {
  display: grid;
  place-items: center;
  height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--raised);
  color: inherit;
  font-size: 14px;
  font-weight: 700;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.primary {
  background: var(--accent-fill);
  color: #fff;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  border: 0;
}
legend {
  padding: 18px 0 8px;
}
fieldset label {
  position: relative;
  border-radius: 22px;
  color: var(--secondary);
}
fieldset label:has(:checked),
.card.waiting {
  border-color: var(--accent);
  background: var(--accent-tint);
}
fieldset label:has(:checked) {
  color: var(--accent);
}
fieldset input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.waiting {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
.waiting p {
  grid-column: 1 / -1;
}
.amount {
  font-size: 44px;
  font-weight: 800;
  letter-spacing: -1px;
  line-height: 1.1;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 8px 0;
  border-top: 1px solid var(--border);
}
.row:last-child {
  padding-bottom: 0;
}
.values {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  gap: 4px;
  max-width: 100%;
  margin-left: auto;
}
.stacked .row {
  flex-direction: column;
  align-items: start;
  gap: 4px;
}
.stacked .values {
  margin: 0;
}
.value {
  position: relative;
  padding: 7px 8px;
  border-radius: 8px;
  background: var(--raised);
  font-size: 13px;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.value:hover,
.email:hover,
.button:not(.primary):hover {
  background: var(--accent-tint);
}
.value.copied::after {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: inherit;
  color: var(--success);
  content: 'Copied';
}
#credentials {
  column-gap: 40px;
}
#credentials h3 {
  margin-top: 16px;
}
#credentials .row {
  flex-wrap: wrap;
}

@media (max-width: 1150px) {
  main {
    grid-template-columns: 1fr;
  }
}
