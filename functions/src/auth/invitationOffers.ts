import {
  buildQuery,
  getRecordPath,
  organisationQueries,
  type Invitation,
  type InvitationOffer,
} from '@servitakt/domain';
import type {Firestore} from 'firebase-admin/firestore';
import {
  ALL_TENANTS,
  buildFirestoreQuery,
  decodeRecord,
} from '../records/firestoreQuery';

/** Returns the invitations of all tenants to `email`, expired ones included. */
export async function listInvitations(
  firestore: Firestore,
  email: string,
): Promise<Invitation[]> {
  const query = buildQuery(organisationQueries.invitationAddresses, {
    equals: {email},
  });
  const {docs} = await buildFirestoreQuery(firestore, ALL_TENANTS, query).get();
  const snapshots = await Promise.all(
    docs.map(address => {
      const {tenantId, id} = decodeRecord<'invitationAddresses'>(address);
      return firestore.doc(getRecordPath(tenantId, 'invitations', id)).get();
    }),
  );
  return snapshots
    .filter(({exists}) => exists)
    .map(snapshot => decodeRecord<'invitations'>(snapshot));
}

export async function buildInvitationOffer(
  firestore: Firestore,
  {id, tenantId, role, inviterName}: Invitation,
): Promise<InvitationOffer> {
  const tenant = decodeRecord<'tenants'>(
    await firestore.doc(getRecordPath(tenantId, 'tenants', tenantId)).get(),
  );
  return {id, role, inviterName, companyName: tenant.name};
}
