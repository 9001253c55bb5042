import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice, PROMO_CODE, SESSION} from './settingsFixtures.ts';

const server = useTestServer();

const POLICY = {
  chargeServiceFee: true,
  serviceFeeCents: 200,
  chargeProcessingFee: true,
  processingFeePpm: 29_000,
  taxMode: 'additive',
  taxRatePpm: 88_750,
};

function updateEvent(office, changes) {
  return office.client.patch(office.eventPath, changes);
}

function getQuote({client, eventId, ticketTypeId}) {
  return expectSuccess(
    client.post(`/events/${eventId}/quotes`, {
      lines: [{ticketTypeId, quantity: 1}],
    }),
  );
}

function setArchived(office, isArchived) {
  return expectSuccess(
    office.client.put(`${office.eventPath}/archive-state`, {isArchived}),
  );
}

describe('event settings', () => {
  test('stores a new event with exact rates', async () => {
    const office = await createSettingsOffice(server);
    const path = `${office.organizationPath}/events`;
    const input = {...office.eventInput, ...POLICY, name: 'Winter Gala'};

    const {id} = await expectSuccess(office.client.post(path, input));

    expect(await office.listItems(path)).toContainEqual(
      expect.objectContaining({id, psp: 'stripe', ...input}),
    );
  });

  test('applies a changed policy to the next quote', async () => {
    const office = await createSettingsOffice(server);

    await expectSuccess(
      updateEvent(office, {
        chargeServiceFee: true,
        serviceFeeCents: 200,
        taxMode: 'additive',
        taxRatePpm: 100_000,
      }),
    );

    expect(await getQuote(office)).toMatchObject({totalCents: 5720});
  });

  test('gives the same example price as a quote under that policy', async () => {
    const office = await createSettingsOffice(server);
    await expectSuccess(updateEvent(office, POLICY));
    const query =
      'priceCents=5000&serviceFeeCents=200&processingFeePpm=29000&taxMode=additive&taxRatePpm=88750';

    const example = await expectSuccess(
      office.client.get(`${office.organizationPath}/example-price?${query}`),
    );

    expect(example).toEqual(await getQuote(office));
  });

  test('switches the processor with the account', async () => {
    const office = await createSettingsOffice(server);
    const {credentials} = server.fakes.createMerchant({psp: 'paypal'});
    const account = await expectSuccess(
      office.client.post(`${office.organizationPath}/processor-accounts`, {
        name: 'PayPal',
        credentials,
      }),
    );

    await expectSuccess(updateEvent(office, {processorAccountId: account.id}));

    expect(
      await expectSuccess(office.client.get(`/events/${office.eventId}`)),
    ).toMatchObject({psp: 'paypal'});
  });

  test("refuses another organization's processor account", async () => {
    const office = await createSettingsOffice(server);
    const {processorAccountId} = await createSettingsOffice(server);
    const input = {...office.eventInput, processorAccountId};

    const responses = [
      await office.client.post(`${office.organizationPath}/events`, input),
      await office.client.patch(office.eventPath, input),
    ];

    const refusal = {body: {code: 'not_found', field: 'processorAccountId'}};
    expect(responses).toMatchObject([refusal, refusal]);
  });

  test.each(['Mars/Olympus', 'CET', '+02:00', 'america/chicago'])(
    'refuses the time zone %s',
    async timezone => {
      const office = await createSettingsOffice(server);

      expect(await updateEvent(office, {timezone})).toMatchObject({
        status: 400,
        body: {field: 'timezone'},
      });
    },
  );

  test('lists time zones under their current names', async () => {
    const {listItems, organizationPath} = await createSettingsOffice(server);

    expect(await listItems(`${organizationPath}/timezones`)).toEqual(
      expect.arrayContaining(['Asia/Kolkata', 'America/Los_Angeles', 'UTC']),
    );
  });

  test('keeps wall-clock times when the time zone changes', async () => {
    const office = await createSettingsOffice(server);
    await office.createItem('sessions', SESSION);
    await office.createItem('promo-codes', {
      ...PROMO_CODE,
      expiresAt: '2027-07-11T23:59',
    });

    await expectSuccess(updateEvent(office, {timezone: 'Europe/Berlin'}));

    expect(
      await office.listItems(`/events/${office.eventId}/sessions`),
    ).toMatchObject([
      {
        startsAt: '2027-07-10T18:30:00+02:00',
        endsAt: '2027-07-10T19:30:00+02:00',
      },
    ]);
    expect(
      await office.listItems(`${office.eventPath}/promo-codes`),
    ).toMatchObject([{expiresAt: '2027-07-11T23:59:00+02:00'}]);
  });

  test('lists an archived event in the console only', async () => {
    const office = await createSettingsOffice(server);

    await setArchived(office, true);

    expect(
      await office.listItems(`/organizations/${office.orgId}/events`),
    ).toEqual([]);
    expect(
      await office.listItems(`${office.organizationPath}/events`),
    ).toMatchObject([{isArchived: true}]);
  });

  test('sells again after an event is restored', async () => {
    const office = await createSettingsOffice(server);
    await setArchived(office, true);

    await setArchived(office, false);

    expect(await office.sellTickets()).toMatchObject({status: 'paid'});
  });
});
