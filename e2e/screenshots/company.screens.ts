import {expect, test} from '../support/fixtures';
import {captureScreen, seedOwnDemoCompany} from './capture';

test('workflow and categories', async ({app}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.open('/settings/workflow');
  await expect(app.getText('In Arbeit')).toBeVisible();
  await captureScreen(app, 'workflow');
  await app.open('/settings/workflow/closed');
  await app.page.getByLabel(t('records.fields.isClosed')).click();
  await captureScreen(app, 'workflow-status-invalid');
  await app.open('/settings/workflow/waiting');
  await app.tapButton(t('workflow.deleteStatus'));
  await app.tapRow('In Arbeit');
  await captureScreen(app, 'workflow-delete');
  await app.open('/settings/categories');
  await expect(app.getText('Netzwerk')).toBeVisible();
  await captureScreen(app, 'categories');
  await app.tapRow('Netzwerk');
  await captureScreen(app, 'category-edit');
});

test('company data, holidays and audit log', async ({app}) => {
  const {t} = app;
  await app.signIn((await seedOwnDemoCompany()).logins.admin);
  await app.open('/settings/company');
  await expect(app.getField(t('company.name'))).toBeVisible();
  await captureScreen(app, 'company');
  await app.open('/settings/holidays');
  await expect(app.getText('Heiligabend')).toBeVisible();
  await captureScreen(app, 'holidays');
  await app.tapRow(t('company.addHoliday'));
  await app.tapButton(new RegExp(`^${t('records.fields.day')}: `));
  await captureScreen(app, 'holidays-date');
  await app.open('/audit');
  await expect(app.getText(t('records.commands.updateTicket'))).toBeVisible();
  await captureScreen(app, 'audit');
  await app.getText(t('records.commands.updateTicket')).click();
  await captureScreen(app, 'audit-entry');
  await app.open('/audit');
  await app.tapButton(t('audit.kind'));
  await captureScreen(app, 'audit-kinds');
});

test('a company without categories', async ({app, tenant}) => {
  await app.signInAs(tenant.admin);
  await app.open('/settings/categories');
  await expect(app.getText(app.t('workflow.noCategoriesTitle'))).toBeVisible();
  await captureScreen(app, 'categories-empty');
});
