import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineSecret, defineString} from 'firebase-functions/params';
import {createFunctions} from './createFunctions';
import {createMailSender} from './integrations/smtp/mailSender';
import {publicHostPolicy} from './mail/hostGuard';

const mailFrom = defineString('MAIL_FROM');
const smtpUrl = defineSecret('SMTP_URL');
const codeHashKey = defineSecret('CODE_HASH_KEY');
const credentialKey = defineSecret('CREDENTIAL_KEY');

initializeApp();

export const {
  executeCommands,
  requestSignInCode,
  verifySignInCode,
  jobs,
  triggers,
} = createFunctions({
  secrets: [smtpUrl, codeHashKey, credentialKey],
  createDependencies: () => ({
    firestore: getFirestore(),
    auth: getAuth(),
    getNow: Date.now,
    sendMail: createMailSender({
      url: smtpUrl.value(),
      from: mailFrom.value(),
    }),
    hostPolicy: publicHostPolicy,
    secrets: {
      codeHashKey: codeHashKey.value(),
      credentialKey: credentialKey.value(),
    },
  }),
});
