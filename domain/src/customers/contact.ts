import {z} from 'zod';
import {
  allowBlank,
  emailSchema,
  idSchema,
  nameSchema,
  phoneSchema,
  recordSchema,
  type Draft,
} from '../records/fields';
import {buildSearchTokens, foldText} from '../search/searchTokens';
import type {Customer} from './customer';

export const contactFieldsSchema = z.object({
  name: nameSchema,
  email: allowBlank(emailSchema),
  phone: allowBlank(phoneSchema),
});
export type ContactFields = z.infer<typeof contactFieldsSchema>;

export const contactSchema = recordSchema.extend({
  ...contactFieldsSchema.shape,
  customerId: idSchema,
  customerName: z.string(),
  departmentId: idSchema,
  sortName: z.string(),
  searchTokens: z.array(z.string()),
});
export type Contact = z.infer<typeof contactSchema>;

export function buildContact(
  {id, name, email, phone}: ContactFields & {id: string},
  customer: Pick<Customer, 'id' | 'name' | 'departmentId'>,
): Draft<Contact> {
  return {
    id,
    name,
    email,
    phone,
    customerId: customer.id,
    customerName: customer.name,
    departmentId: customer.departmentId,
    sortName: foldText(name),
    searchTokens: buildSearchTokens([name, email]),
  };
}
