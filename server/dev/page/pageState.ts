import {queryRows, type Database} from '../../src/db/query.ts';
import {formatMoney} from '../../src/mail/formatting.ts';
import {PROCESSOR_NAMES} from '../../src/processors/paymentProcessor.ts';
import type {DevContext} from '../devContext.ts';
import type {Inbox} from '../inbox/startInbox.ts';
import {DEMO_LOGINS} from '../logins.ts';
import type {FakeMerchant} from '../processors/fakeMerchant.ts';
import {getMerchant} from '../scenarios/merchants.ts';

const MAX_ROW_COUNT = 12;

/** A line of the page: values to copy, with a description. */
interface CopyableRow {
  description: string;
  values: string[];
  /** Why the values are refused, if they are. */
  badge?: string | null;
}

async function listPromoCodes(db: Database): Promise<CopyableRow[]> {
  const promoCodes = await queryRows<{
    code: string;
    kind: 'percent' | 'fixed';
    value: number;
    currency: string;
    eventName: string;
    badge: string | null;
  }>(
    db,
    `SELECT code, kind, value, currency, events.name AS event_name,
       CASE WHEN expires_at < now() THEN 'Expired' WHEN uses_left = 0 THEN 'Used up' END AS badge
     FROM promo_codes
     JOIN events ON events.id = event_id
     JOIN organizations ON organizations.id = org_id
     WHERE promo_codes.archived_at IS NULL
     ORDER BY badge NULLS FIRST, events.created_at, code
     LIMIT $1`,
    [MAX_ROW_COUNT],
  );
  return promoCodes.map(({code, kind, value, currency, eventName, badge}) => ({
    description: `${kind === 'percent' ? `${value}%` : formatMoney(value, currency)} off · ${eventName}`,
    values: [code],
    badge,
  }));
}

async function listVouchers(db: Database): Promise<CopyableRow[]> {
  const vouchers = await queryRows<{
    code: string;
    balanceCents: number;
    currency: string;
    name: string;
    badge: string | null;
  }>(
    db,
    `SELECT code, balance_cents, currency, name,
       initcap(nullif(vouchers.status, 'active')) AS badge
     FROM vouchers JOIN organizations ON organizations.id = org_id
     ORDER BY badge NULLS FIRST, created_at DESC, code
     LIMIT $1`,
    [MAX_ROW_COUNT],
  );
  return vouchers.map(({code, balanceCents, currency, name, badge}) => ({
    description: `${formatMoney(balanceCents, currency)} · ${name}`,
    values: [code],
    badge,
  }));
}

async function listLogins(db: Database): Promise<CopyableRow[]> {
  const users = await queryRows<{email: string}>(
    db,
    'SELECT email FROM users WHERE email = ANY($1)',
    [DEMO_LOGINS.map(({email}) => email)],
  );
  return DEMO_LOGINS.filter(login =>
    users.some(({email}) => email === login.email),
  ).map(({description, email, password}) => ({
    description,
    values: [email, password],
  }));
}

/** What the admin console asks for when an organization connects a processor. */
async function listCredentials({pool, fakes}: DevContext) {
  const organizations = await queryRows<{id: string; name: string}>(
    pool,
    'SELECT id, name FROM organizations ORDER BY name DESC LIMIT $1',
    [MAX_ROW_COUNT],
  );
  return organizations.flatMap(({id, name}) =>
    PROCESSOR_NAMES.map(processorName => {
      const {psp, ...fields} = getMerchant(
        fakes,
        id,
        processorName,
      ).credentials;
      return {
        title: `${name} · ${psp}`,
        rows: Object.entries(fields).map(([description, value]) => ({
          description,
          values: [value],
        })),
      };
    }),
  );
}

function listWaitingPayments(merchant: FakeMerchant) {
  return merchant
    .listWaitingPayments()
    .map(({paymentId, amountCents, currency, readerId}) => ({
      amount: formatMoney(amountCents, currency),
      description: merchant.readers.find(({id}) => id === readerId)?.label,
      path: `merchants/${merchant.name}/payments/${paymentId}`,
    }));
}

function listPendingRefunds(merchant: FakeMerchant) {
  return merchant
    .listRefunds()
    .filter(({status}) => status === 'pending')
    .map(({pspRef, amountCents, currency}) => ({
      amount: formatMoney(amountCents, currency),
      path: `merchants/${merchant.name}/refunds/${pspRef}`,
    }));
}

export async function getPageState(context: DevContext, inbox: Inbox) {
  const {pool, fakes} = context;
  return {
    settings: {
      readerOutcome: fakes.defaults.getSetting('readerOutcome'),
      refundOutcome: fakes.defaults.getSetting('refundOutcome'),
      fault: fakes.defaults.getSetting('fault'),
    },
    waitingPayments: fakes.listMerchants().flatMap(listWaitingPayments),
    pendingRefunds: fakes.listMerchants().flatMap(listPendingRefunds),
    emails: inbox.listMessages().map(({html, text, ...summary}) => summary),
    logins: await listLogins(pool),
    promoCodes: await listPromoCodes(pool),
    vouchers: await listVouchers(pool),
    credentials: await listCredentials(context),
  };
}
