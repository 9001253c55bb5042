import {describe, expect, test} from 'vitest';
import {expectSuccess} from '../support/boxOffice.ts';
import {useTestServer} from '../support/testServer.ts';
import {createSettingsOffice, PROMO_CODE} from './settingsFixtures.ts';

const server = useTestServer();

async function createPromoCode(fields = {}) {
  const office = await createSettingsOffice(server);
  const itemPath = await office.createItem('promo-codes', {
    ...PROMO_CODE,
    ...fields,
  });
  const listPath = `${office.eventPath}/promo-codes`;
  return {
    ...office,
    itemPath,
    listPath,
    listPromoCodes: () => office.listItems(listPath),
    setArchived: isArchived =>
      office.client.put(`${itemPath}/archive-state`, {isArchived}),
  };
}

describe('promo code settings', () => {
  test('a new code discounts a sale', async () => {
    const {sellTickets} = await createPromoCode({code: ' fan-10 '});

    expect(await sellTickets({promoCode: 'FAN10'})).toMatchObject({
      billing: {totals: {totalCents: 4500}},
    });
  });

  test('an update without usesLeft does not restore spent uses', async () => {
    const {client, itemPath, sellTickets, listPromoCodes} =
      await createPromoCode({
        usesLeft: 5,
      });
    await sellTickets({promoCode: 'FAN10'});

    await expectSuccess(client.patch(itemPath, {kind: 'percent', value: 20}));

    expect(await listPromoCodes()).toMatchObject([
      {value: 20, usesLeft: 4, useCount: 1},
    ]);
  });

  test('an update with null usesLeft removes the limit', async () => {
    const {client, itemPath, listPromoCodes} = await createPromoCode({
      usesLeft: 5,
    });

    await expectSuccess(client.patch(itemPath, {usesLeft: null}));

    expect(await listPromoCodes()).toMatchObject([{usesLeft: null}]);
  });

  test('an update keeps the fields that it omits', async () => {
    const {client, itemPath, listPromoCodes} = await createPromoCode({
      expiresAt: '2030-01-31T23:59',
    });

    await expectSuccess(client.patch(itemPath, {usesLeft: 3}));

    expect(await listPromoCodes()).toMatchObject([
      {...PROMO_CODE, expiresAt: '2030-01-31T23:59:00-08:00', usesLeft: 3},
    ]);
  });

  test('an update with null expiresAt removes the expiry', async () => {
    const {client, itemPath, listPromoCodes} = await createPromoCode({
      expiresAt: '2030-01-31T23:59',
    });

    await expectSuccess(client.patch(itemPath, {expiresAt: null}));

    expect(await listPromoCodes()).toMatchObject([{expiresAt: null}]);
  });

  test.each([{kind: 'fixed'}, {value: 20}])(
    'an update with half of a discount, %j, is refused',
    async changes => {
      const {client, itemPath} = await createPromoCode();

      expect(await client.patch(itemPath, changes)).toMatchObject({
        status: 400,
        body: {field: 'value'},
      });
    },
  );

  test('a past expiry marks the code as expired', async () => {
    const {listPromoCodes} = await createPromoCode({
      expiresAt: '2020-01-31T23:59',
    });

    expect(await listPromoCodes()).toMatchObject([
      {expiresAt: '2020-01-31T23:59:00-08:00', isExpired: true},
    ]);
  });

  test('a code that differs only in case and separators is refused', async () => {
    const {client, listPath} = await createPromoCode();

    expect(
      await client.post(listPath, {...PROMO_CODE, code: 'fan 10'}),
    ).toMatchObject({
      status: 409,
      body: {code: 'already_exists', field: 'code'},
    });
  });

  test('a percentage above 100 is refused', async () => {
    const {client, itemPath} = await createPromoCode();

    expect(
      await client.patch(itemPath, {kind: 'percent', value: 101}),
    ).toMatchObject({status: 400, body: {field: 'value'}});
  });

  test('a used code cannot be deleted', async () => {
    const {client, itemPath, sellTickets} = await createPromoCode();
    await sellTickets({promoCode: 'FAN10'});

    expect(await client.delete(itemPath)).toMatchObject({
      status: 409,
      body: {code: 'in_use'},
    });
  });

  test('an archived code cannot be restored while its text is in use again', async () => {
    const {createItem, setArchived} = await createPromoCode();
    await expectSuccess(setArchived(true));
    await createItem('promo-codes', PROMO_CODE);

    expect(await setArchived(false)).toMatchObject({
      status: 409,
      body: {code: 'already_exists'},
    });
  });
});
