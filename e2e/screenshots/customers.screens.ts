import {createCustomer} from '@servitakt/dev/testing/customerFactories';
import {test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('customers, contacts and search', async ({app}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.tapButton(t('search.title'));
  await captureScreen(app, 'search-empty');
  await app.getField(t('search.placeholder')).fill('berger');
  await app.getText('Petra Hansen').waitFor();
  await captureScreen(app, 'search');
  await app.getField(t('search.placeholder')).fill('xylophon');
  await captureScreen(app, 'search-no-match');
  await app.tapButton(t('common.back'));
  await app.openTab(t('navigation.customers'));
  await captureScreen(app, 'customers');
  await app.tapRow('Kanzlei Berger');
  await app.getText(/^#12 · /).waitFor();
  await captureScreen(app, 'customer-history');
  await app.tapButton(t('common.call'));
  await captureScreen(app, 'customer-call');
  await app.page.keyboard.press('Escape');
  await app.tapButton(t('navigation.tickets'));
  await captureScreen(app, 'customer-tickets');
  await app.tapButton(t('customers.details'));
  await captureScreen(app, 'customer-details');
  await app.tapButton(t('customers.contacts'));
  await captureScreen(app, 'customer-contacts');
  await app.tapRow('Petra Hansen');
  await captureScreen(app, 'contact');
  await app.tapButton(t('customers.editContact'));
  await captureScreen(app, 'contact-form');
  await app.tapButton(t('common.back'));
  await app.tapButton(t('common.back'));
  await app.tapButton(t('customers.editTitles.customer'));
  await app.getField(t('customers.companyName')).fill('Autohaus Nord GmbH');
  await captureScreen(app, 'customer-form');
  await app.getField(t('customers.mailDomain')).fill('t-online.de');
  await app.tapButton(t('common.save'));
  await app.getButton(t('customers.addMailDomain')).scrollIntoViewIfNeeded();
  await captureScreen(app, 'customer-form-invalid');
});

test('an archived customer with a long name and no records', async ({
  app,
  tenant,
}) => {
  const {id} = await createCustomer(tenant, {
    name: 'Norddeutsche Grundstücksverwaltungsgesellschaft mbH & Co. Betriebs KG',
  });
  await tenant.runCommand('setCustomerArchived', {id, isArchived: true});
  await app.signInAs(tenant.admin);
  await app.open(`/customers/${id}`);
  await app.getText(app.t('customers.noHistoryTitle')).waitFor();
  await captureScreen(app, 'customer-archived');
});
