import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineSecret, defineString} from 'firebase-functions/params';
import {createFunctions} from './createFunctions';
import {createMailSender} from './integrations/smtp/mailSender';

const mailFrom = defineString('MAIL_FROM');
const smtpUrl = defineSecret('SMTP_URL');
const codeHashKey = defineSecret('CODE_HASH_KEY');

initializeApp();

export const {executeCommands, requestSignInCode, verifySignInCode} =
  createFunctions({
    secrets: [smtpUrl, codeHashKey],
    createDependencies: () => ({
      firestore: getFirestore(),
      auth: getAuth(),
      getNow: Date.now,
      sendMail: createMailSender({
        url: smtpUrl.value(),
        from: mailFrom.value(),
      }),
      secrets: {codeHashKey: codeHashKey.value()},
    }),
  });
