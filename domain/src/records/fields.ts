import {z} from 'zod';

/** Format version of the tenant document, of commands and of device data. */
export const SCHEMA_VERSION = 1;

export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 20_000;

/** Excludes `/` and Firestore's reserved `__x__` form. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

/** Epoch milliseconds. Name the field `at` or `…At`: see `isInstantField`. */
export const instantSchema = z.number().int();

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);

export const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);

// Unlike zod's patterns, these accept the umlauts that a `.de` domain may contain.
export const DOMAIN_PATTERN = /^([\p{L}\d][\p{L}\d-]*\.)+\p{L}[\p{L}\d-]+$/u;
const EMAIL_PATTERN =
  /^[\w'+-]+(\.[\w'+-]+)*@([\p{L}\d][\p{L}\d-]*\.)+\p{L}[\p{L}\d-]+$/u;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email({pattern: EMAIL_PATTERN}));

/** Removes the invisible direction marks that surround a number copied from the phone book. */
export const phoneSchema = z
  .string()
  .overwrite(phone => phone.replace(/\p{Cf}/gu, ''))
  .trim()
  .max(40)
  .regex(/^(\(?\+)?[\s()./\p{Pd}]*(\d[\s()./\p{Pd}]*){3,}$/u);

export const languageSchema = z.enum(['de', 'en']);
export type Language = z.infer<typeof languageSchema>;

/** Accepts a blank form input as null and validates anything else with `schema`. */
export function allowBlank<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string | null> {
  return z
    .string()
    .nullable()
    .transform(value => (value?.trim() ? value : null))
    .pipe(schema.nullable());
}

export const recordSchema = z.object({
  id: idSchema,
  tenantId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type RecordMetadata = z.infer<typeof recordSchema>;

/** A record before the writer has added the tenant and the timestamps. */
export type Draft<StoredRecord> = StoredRecord extends unknown
  ? Omit<StoredRecord, 'tenantId' | 'createdAt' | 'updatedAt'>
  : never;

/** `departmentId` of a record without a department: a missing field matches no filter. */
export const NO_DEPARTMENT = 'none';

export const customerScopeSchema = z.object({
  customerId: idSchema.nullable(),
  departmentId: idSchema,
});
export type CustomerScope = z.infer<typeof customerScopeSchema>;
