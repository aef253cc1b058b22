import {createLogin} from '@servitakt/dev/testing/accounts';
import {expect, test} from '../support/fixtures';
import {captureScreen} from './capture';

test('sign-in', async ({app, tenant}) => {
  const {t} = app;
  const login = await createLogin(tenant.admin);
  await app.open();
  await expect(app.getText(t('auth.signInTitle'))).toBeVisible();
  await captureScreen(app, 'auth-sign-in');

  await app.submitCredentials({...login, password: 'wrong'});
  await expect(app.getText(t('errors.wrongCredentials'))).toBeVisible();
  await captureScreen(app, 'auth-sign-in-refused');

  await app.submitCredentials(login);
  await app.getField(t('auth.code')).fill('4819');
  await captureScreen(app, 'auth-code');
  await app.getField(t('auth.code')).fill('481900');
  await expect(app.getText(t('auth.codeIncorrect', {count: 4}))).toBeVisible();
  await captureScreen(app, 'auth-code-refused');
});

test('registration and password reset', async ({app}) => {
  const {t} = app;
  await app.open();
  await app.tapButton(t('auth.startTrial'));
  await captureScreen(app, 'auth-register');
  await app.tapButton(t('auth.createAccount'));
  await captureScreen(app, 'auth-register-invalid');

  await app.tapButton(t('common.back'));
  await app.tapButton(t('auth.forgotPassword'));
  await app.getField(t('common.email')).fill('anke@systemhaus.example');
  await captureScreen(app, 'auth-reset');
  await app.tapButton(t('auth.sendLink'));
  await expect(app.getButton(t('auth.backToSignIn'))).toBeVisible();
  await captureScreen(app, 'auth-reset-sent');
});
