import {DEFAULT_LIST_PRICES} from '@servitakt/domain';
import {initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {defineInt, defineSecret, defineString} from 'firebase-functions/params';
import {createFunctions} from './createFunctions';
import {createMailSender} from './integrations/smtp/mailSender';
import {publicHostPolicy} from './mail/hostGuard';

const mailFrom = defineString('MAIL_FROM');
const operatorEmail = defineString('OPERATOR_EMAIL');
const essentialPrice = defineInt('PRICE_ESSENTIAL_CENTS', {
  default: DEFAULT_LIST_PRICES.essential,
});
const proPrice = defineInt('PRICE_PRO_CENTS', {
  default: DEFAULT_LIST_PRICES.pro,
});
const premiumPrice = defineInt('PRICE_PREMIUM_CENTS', {
  default: DEFAULT_LIST_PRICES.premium,
});
const smtpUrl = defineSecret('SMTP_URL');
const codeHashKey = defineSecret('CODE_HASH_KEY');
const credentialKey = defineSecret('CREDENTIAL_KEY');

initializeApp();

export const {
  answerInvitation,
  changePassword,
  executeCommands,
  getListPrices,
  requestSignInCode,
  testMailbox,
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
    operator: {
      email: operatorEmail.value(),
      listPrices: {
        essential: essentialPrice.value(),
        pro: proPrice.value(),
        premium: premiumPrice.value(),
      },
    },
    fetchMicrosoft: fetch,
    secrets: {
      codeHashKey: codeHashKey.value(),
      credentialKey: credentialKey.value(),
    },
  }),
});
