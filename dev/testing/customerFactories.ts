import {randomUUID} from 'node:crypto';
import {
  BLANK_CONTACT_FIELDS,
  BLANK_CUSTOMER_FIELDS,
  type Contact,
  type Customer,
  type PayloadOf,
} from '@servitakt/domain';
import type {TestTenant} from './TestTenant';

type CustomerPayload = PayloadOf<'createCustomer'>;
type ContactPayload = PayloadOf<'createContact'>;

export function buildCustomerPayload(
  fields: Partial<CustomerPayload> = {},
): CustomerPayload {
  return {
    ...BLANK_CUSTOMER_FIELDS,
    id: randomUUID(),
    name: 'Kanzlei Berger',
    ...fields,
  };
}

export async function createCustomer(
  tenant: TestTenant,
  fields: Partial<CustomerPayload> = {},
): Promise<Customer> {
  const payload = buildCustomerPayload(fields);
  await tenant.runCommand('createCustomer', payload);
  return tenant.getRecord('customers', payload.id);
}

export function buildContactPayload(
  customerId: string,
  fields: Partial<ContactPayload> = {},
): ContactPayload {
  return {
    ...BLANK_CONTACT_FIELDS,
    id: randomUUID(),
    customerId,
    name: 'Empfang',
    ...fields,
  };
}

export async function createContact(
  tenant: TestTenant,
  customerId: string,
  fields: Partial<ContactPayload> = {},
): Promise<Contact> {
  const payload = buildContactPayload(customerId, fields);
  await tenant.runCommand('createContact', payload);
  return tenant.getRecord('contacts', payload.id);
}
