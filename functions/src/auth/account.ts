import {getRecordPath, type User} from '@servitakt/domain';
import type {Firestore} from 'firebase-admin/firestore';
import {decodeRecord} from '../records/firestoreQuery';

/** Returns null for an Auth user who belongs to no tenant. */
export async function findUser(
  firestore: Firestore,
  userId: string,
): Promise<User | null> {
  const account = await firestore.collection('accounts').doc(userId).get();
  if (!account.exists) return null;
  const {tenantId} = decodeRecord<'accounts'>(account);
  return decodeRecord<'users'>(
    await firestore.doc(getRecordPath(tenantId, 'users', userId)).get(),
  );
}
