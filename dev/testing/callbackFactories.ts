import {randomUUID} from 'node:crypto';
import type {Callback, PayloadOf, User} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

type CallbackPayload = PayloadOf<'createCallback'>;

export function buildCallbackPayload(
  fields: Partial<CallbackPayload> = {},
): CallbackPayload {
  return {
    id: randomUUID(),
    customerId: null,
    contactId: null,
    name: 'Uwe Brandt',
    phone: '040 66969 220',
    note: '',
    dueAt: Date.now(),
    ...fields,
  };
}

export async function createCallback(
  tenant: TestTenant,
  fields: Partial<CallbackPayload> = {},
  caller?: User,
): Promise<Callback> {
  const payload = buildCallbackPayload(fields);
  await tenant.runCommand('createCallback', payload, caller);
  return tenant.getRecord('callbacks', payload.id);
}

export async function requestCallback(
  tenant: TestTenant,
  portalUser: User,
  topic = 'New laptop',
): Promise<Callback> {
  const id = randomUUID();
  await tenant.runCommand(
    'requestCallback',
    {id, phone: '040 66969 102', topic},
    portalUser,
  );
  return tenant.getRecord('callbacks', id);
}
