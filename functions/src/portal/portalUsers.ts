import {
  buildQuery,
  FailureError,
  mailQueries,
  portalQueries,
  type Contact,
  type Customer,
  type User,
} from '@servitakt/domain';
import type {CommandContext} from '../commands/CommandContext';
import type {RecordTransaction} from '../records/RecordTransaction';

/** Returns the tenant's portal user who signs in with `email`, active or not. */
export async function findPortalUser(
  records: RecordTransaction,
  email: string,
): Promise<User | null> {
  const users = await records.listAll(
    buildQuery(mailQueries.usersByEmail, {equals: {email}}),
  );
  return users.find(({role}) => role === 'portal') ?? null;
}

/** Returns the contact and the customer that the calling portal user acts for. */
export async function readRequester({
  records,
  caller,
}: CommandContext): Promise<{contact: Contact; customer: Customer}> {
  const [access] = await records.listAll(
    buildQuery(portalQueries.accesses, {equals: {userId: caller.id}}),
  );
  if (!access) throw new FailureError({kind: 'permissionDenied'});
  const [contact, customer] = await Promise.all([
    records.get('contacts', access.id),
    records.get('customers', access.customerId),
  ]);
  return {contact, customer};
}
