// Usage: GOOGLE_CLOUD_PROJECT=<project id> npm run grant-reseller -- <email>
import {buildQuery, emailSchema, organisationQueries} from '@servitakt/domain';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {grantResellerRole} from './organisation/grantResellerRole';
import {
  ALL_TENANTS,
  buildFirestoreQuery,
  decodeRecord,
} from './records/firestoreQuery';

async function grantReseller(argument: string | undefined): Promise<void> {
  const {data: email} = emailSchema.safeParse(argument);
  if (!email) throw new Error('Usage: npm run grant-reseller -- <email>');

  const firestore = getFirestore(initializeApp());
  const query = buildQuery(organisationQueries.accountsByEmail, {
    equals: {email},
  });
  const {docs} = await buildFirestoreQuery(firestore, ALL_TENANTS, query).get();
  if (!docs[0]) throw new Error(`No account has email=${email}`);

  const {tenantId} = await grantResellerRole(
    {firestore, getNow: Date.now},
    decodeRecord<'accounts'>(docs[0]),
  );
  process.stdout.write(
    `email=${email} is a reseller of tenantId=${tenantId}\n`,
  );
}

grantReseller(process.argv[2]).catch((error: Error) => {
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
});
