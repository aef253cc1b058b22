import {z} from 'zod';
import {assertRule} from '../commands/failure';
import {getCustomerScope, type Customer} from '../customers/customer';
import type {CollectionDefinition} from '../records/collectionDefinition';
import {
  allowBlank,
  customerScopeSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
  recordSchema,
  textSchema,
  type Draft,
} from '../records/fields';

/** The time between a callback's creation and its `dueAt`, unless staff choose another. */
export const DEFAULT_CALLBACK_DELAY_MINUTES = 60;

/** The fields that staff edit. */
export const callbackFieldsSchema = z.object({
  customerId: idSchema.nullable(),
  contactId: idSchema.nullable(),
  /** The person to ask for. */
  name: allowBlank(nameSchema),
  phone: phoneSchema,
  /** Internal. */
  note: textSchema,
  dueAt: instantSchema,
});
export type CallbackFields = z.infer<typeof callbackFieldsSchema>;

const callbackSchema = recordSchema.extend({
  ...callbackFieldsSchema.shape,
  ...customerScopeSchema.shape,
  customerName: z.string().nullable(),
  source: z.enum(['manual', 'portal']),
  /** What the portal user wrote. Empty for another source. */
  topic: z.string(),
  done: z.boolean(),
  doneAt: instantSchema.nullable(),
  /** The ticket that the callback was converted to. */
  ticketId: idSchema.nullable(),
});
export type Callback = z.infer<typeof callbackSchema>;

export const callbackCollections = {
  callbacks: {
    schema: callbackSchema,
    readableBy: 'workCallbacks',
    isDepartmentScoped: true,
    unindexedFields: ['note', 'topic'],
  },
} satisfies Record<string, CollectionDefinition>;

export type CallbackCustomer = Pick<
  Customer,
  'id' | 'name' | 'departmentId'
> | null;

export function deriveCallbackCustomer(
  customer: CallbackCustomer,
): Pick<Callback, 'customerId' | 'departmentId' | 'customerName'> {
  return {...getCustomerScope(customer), customerName: customer?.name ?? null};
}

export function buildCallback(
  fields: CallbackFields & Pick<Callback, 'id' | 'source' | 'topic'>,
  customer: CallbackCustomer,
): Draft<Callback> {
  return {
    ...fields,
    ...deriveCallbackCustomer(customer),
    done: false,
    doneAt: null,
    ticketId: null,
  };
}

export function deriveDoneFields(
  {doneAt}: Callback,
  done: boolean,
  now: number,
): Pick<Callback, 'done' | 'doneAt'> {
  return {done, doneAt: done ? (doneAt ?? now) : null};
}

export function deriveConversionFields(
  callback: Callback,
  ticketId: string,
  now: number,
): Pick<Callback, 'done' | 'doneAt' | 'ticketId'> {
  assertRule('callbackAlreadyConverted', callback.ticketId === null);
  return {...deriveDoneFields(callback, true, now), ticketId};
}

export function isCallbackOverdue(
  {done, dueAt}: Pick<Callback, 'done' | 'dueAt'>,
  now: number,
): boolean {
  return !done && dueAt < now;
}

export function getCallbackLabel({
  name,
  customerName,
  phone,
}: Pick<Callback, 'name' | 'customerName' | 'phone'>): string {
  return name ?? customerName ?? phone;
}
