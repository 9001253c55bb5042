/* global document, fetch, navigator, setTimeout */

const POLL_INTERVAL_MS = 1000;
const COPIED_NOTICE_MS = 1200;

const renderedJsonBySection = new Map();
let newestEmailId;

const getElement = id => document.getElementById(id);

/** Clones a template and sets the text of its `data-field` elements. */
function createFromTemplate(templateId, fields) {
  const fragment = getElement(templateId).content.cloneNode(true);
  for (const element of fragment.querySelectorAll('[data-field]')) {
    element.textContent = fields[element.dataset.field] ?? '';
  }
  return fragment.firstElementChild;
}

/** Resolves to undefined, and shows the banner, when the server is unreachable. */
async function sendRequest(path, options) {
  const response = await fetch(`/dev/${path}`, options).catch(() => undefined);
  getElement('offline').hidden = Boolean(response);
  return response?.ok ? response.json() : undefined;
}

async function postChange(path, body = {}) {
  await sendRequest(path, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  await refreshPage();
}

function createCopyButton(value) {
  const button = createFromTemplate('copyButton', {value});
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(value);
    button.classList.add('copied');
    setTimeout(() => button.classList.remove('copied'), COPIED_NOTICE_MS);
  });
  return button;
}

function createCopyableRow(row) {
  const element = createFromTemplate('copyableRow', row);
  element.querySelector('.values').append(...row.values.map(createCopyButton));
  return element;
}

function createCredentialGroup(group) {
  const element = createFromTemplate('credentialGroup', group);
  element.querySelector('ul').append(...group.rows.map(createCopyableRow));
  return element;
}

function createDecisionCard(templateId, item) {
  const element = createFromTemplate(templateId, item);
  for (const button of element.querySelectorAll('button')) {
    button.addEventListener('click', () =>
      postChange(`${item.path}/${button.value}`),
    );
  }
  return element;
}

async function openEmail(id) {
  const email = await sendRequest(`emails/${id}`);
  getElement('message').hidden = !email;
  if (!email) {
    return;
  }
  for (const button of document.querySelectorAll('.email')) {
    button.setAttribute('aria-current', button.value === id);
  }
  getElement('subject').textContent = email.subject;
  getElement('recipient').textContent = `To ${email.to.join(', ')}`;
  getElement('html').srcdoc = email.html;
  getElement('text').textContent = email.text;
}

function createEmailRow({id, subject, to, receivedAt}) {
  const element = createFromTemplate('emailRow', {
    subject,
    recipient: to.join(', '),
    time: new Date(receivedAt).toLocaleTimeString([], {timeStyle: 'short'}),
  });
  const button = element.querySelector('button');
  button.value = id;
  button.addEventListener('click', () => openEmail(id));
  return element;
}

/** Keyed by the property of the page state, which is also the container's id. */
const ITEM_FACTORIES = {
  waitingPayments: item => createDecisionCard('waitingPayment', item),
  pendingRefunds: item => createDecisionCard('pendingRefund', item),
  emails: createEmailRow,
  logins: createCopyableRow,
  promoCodes: createCopyableRow,
  vouchers: createCopyableRow,
  credentials: createCredentialGroup,
};

async function refreshPage() {
  const state = await sendRequest('page-state');
  if (!state) {
    return;
  }
  for (const input of document.querySelectorAll('[data-path] input')) {
    input.checked = input.value === (state.settings[input.name] ?? '');
  }
  for (const [name, createItem] of Object.entries(ITEM_FACTORIES)) {
    // An unchanged section keeps its elements, and with them focus and selection.
    const json = JSON.stringify(state[name]);
    if (renderedJsonBySection.get(name) !== json) {
      renderedJsonBySection.set(name, json);
      getElement(name).replaceChildren(...state[name].map(createItem));
    }
  }
  if (state.emails[0]?.id !== newestEmailId) {
    newestEmailId = state.emails[0]?.id;
    await openEmail(newestEmailId);
  }
}

async function pollPageState() {
  await refreshPage();
  setTimeout(pollPageState, POLL_INTERVAL_MS);
}

for (const fieldset of document.querySelectorAll('[data-path]')) {
  fieldset.addEventListener('change', ({target}) =>
    postChange(fieldset.dataset.path, {[target.name]: target.value || null}),
  );
}
await pollPageState();
