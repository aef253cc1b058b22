import {randomUUID} from 'node:crypto';
import {
  NO_DEPARTMENT,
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
    id: randomUUID(),
    type: 'customer',
    name: 'Kanzlei Berger',
    phone: null,
    mailDomains: [],
    departmentId: NO_DEPARTMENT,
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
    id: randomUUID(),
    customerId,
    name: 'Empfang',
    email: null,
    phone: null,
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
