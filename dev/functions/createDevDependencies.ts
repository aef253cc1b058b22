import {DEFAULT_LIST_PRICES} from '@servitakt/domain';
import type {Dependencies} from '@servitakt/functions/src/dependencies';
import {createMailSender} from '@servitakt/functions/src/integrations/smtp/mailSender';
import {publicHostPolicy} from '@servitakt/functions/src/mail/hostGuard';
import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {LOOPBACK_HOST, PROJECT_ID} from '../environment/ports';
import {getRunningPorts} from '../environment/settings';
import {fetchGraphStandIn} from '../graph/graphAccount';

/** The real clients, addressed to the emulators and the local mail servers. */
export function createDevDependencies(): Dependencies {
  const app = getApps()[0] ?? initializeApp({projectId: PROJECT_ID});
  const ports = getRunningPorts();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: Date.now,
    sendMail: createMailSender({
      url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: 'Servitakt <noreply@servitakt.example>',
    }),
    hostPolicy: {
      ...publicHostPolicy,
      allowedRanges: ['loopback'],
      requiresStartTls: false,
    },
    operator: {
      email: 'operator@servitakt.example',
      listPrices: DEFAULT_LIST_PRICES,
    },
    fetchMicrosoft: fetchGraphStandIn,
    secrets: {
      codeHashKey: 'development-code-hash-key',
      credentialKey: 'development-credential-key',
    },
  };
}
