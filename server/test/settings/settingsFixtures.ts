import {createBoxOffice, expectSuccess} from '../support/boxOffice.ts';

export const TICKET_TYPE = {
  name: 'Weekend Pass',
  category: 'Admission',
  priceCents: 12000,
  stock: 100,
  requiresHolder: false,
  waiverUrl: null,
};

export const GUEST = {name: 'Mara Quill', ticketTypeIds: []};

export const SESSION = {
  title: 'Opening',
  startsAt: '2027-07-10T18:30',
  endsAt: '2027-07-10T19:30',
  ticketTypeIds: [],
};

export const PROMO_CODE = {
  code: 'FAN10',
  kind: 'percent',
  value: 10,
  expiresAt: null,
};

/** A box office whose helpers take paths below the event's or the organization's settings. */
export async function createSettingsOffice(server, options?) {
  const office = await createBoxOffice(server, options);
  const eventPath = `/events/${office.eventId}/settings`;
  const organizationPath = `/organizations/${office.orgId}/settings`;
  const listItems = async path =>
    (await expectSuccess(office.client.get(path))).items;

  return {
    ...office,
    eventPath,
    organizationPath,
    listItems,
    eventInput: {
      name: 'Spring Expo',
      timezone: 'America/Los_Angeles',
      processorAccountId: office.processorAccountId,
      chargeServiceFee: false,
      serviceFeeCents: 0,
      chargeProcessingFee: false,
      processingFeePpm: 0,
      taxMode: 'none',
      taxRatePpm: 0,
      acceptPromos: true,
      refundNeedsApproval: false,
      autoCheckin: false,
    },
    /** Creates one of the event's items and returns its path. */
    async createItem(collection, body) {
      const path = `${eventPath}/${collection}`;
      const {id} = await expectSuccess(office.client.post(path, body));
      return `${path}/${id}`;
    },
    listAuditEntries: () =>
      server.query(
        `SELECT operator_email, payload FROM audit_entries
         WHERE org_id = $1 AND action = 'settings_change' ORDER BY id`,
        [office.orgId],
      ),
  };
}
