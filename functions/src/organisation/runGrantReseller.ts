// Usage: GOOGLE_CLOUD_PROJECT=<project> npm run reseller:grant -- <email>
import {buildQuery, emailSchema, organisationQueries} from '@servitakt/domain';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {
  ALL_TENANTS,
  buildFirestoreQuery,
  decodeRecord,
} from '../records/firestoreQuery';
import {grantResellerRole} from './grantResellerRole';

async function runGrantReseller(): Promise<void> {
  const {data: email} = emailSchema.safeParse(process.argv[2]);
  const projectId = process.env.GOOGLE_CLOUD_PROJECT;
  if (!email || !projectId) {
    throw new Error(
      'Usage: GOOGLE_CLOUD_PROJECT=<project> npm run reseller:grant -- <email>',
    );
  }
  const firestore = getFirestore(initializeApp({projectId}));
  const query = buildQuery(organisationQueries.accountsByEmail, {
    equals: {email},
  });
  const {docs} = await buildFirestoreQuery(firestore, ALL_TENANTS, query).get();
  if (!docs[0]) throw new Error(`No account has email=${email}`);

  const {name, role} = await grantResellerRole(
    {firestore, getNow: Date.now},
    decodeRecord<'accounts'>(docs[0]),
  );
  console.log(`${name} now has role=${role}`);
}

runGrantReseller().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
