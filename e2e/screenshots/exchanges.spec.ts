import {chooseOption, createSale, openOrder} from '../support/afterSale.ts';
import {defineFamilySale} from '../support/convention.ts';
import {expect, test} from '../support/fixtures.ts';

test('exchange', async ({app, server, saveScreenshot}) => {
  const sale = await createSale(server, defineFamilySale());
  await openOrder(app, sale);
  await app.getButton(/^Exchange$/).click();
  await expect(app.getText('Step 1')).toBeVisible();
  await saveScreenshot('exchange-ticket');
  await app.getButton('Stunt Workshop, ').click();
  await saveScreenshot('exchange-type');
  await app.getButton('Weekend Pass, ').click();
  await expect(app.getButton('Collect $')).toBeEnabled();
  await saveScreenshot('exchange-collect');
  await app.getButton('Back').click();
  await app.getField('Search ticket types').fill('kids');
  await app.getButton('Kids Day Pass, ').click();
  await chooseOption(app, 'Voucher, ');
  await saveScreenshot('exchange-credit');
  await app.getButton('Exchange and credit').click();
  await expect(app.getText('Voucher code')).toBeVisible();
  await saveScreenshot('exchange-credited');
  await app.getButton('Done').click();
  await expect(app.getText(/^Exchanges$/)).toBeVisible();
  await saveScreenshot('order-exchanged');
});
