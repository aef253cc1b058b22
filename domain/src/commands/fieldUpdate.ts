import isEqual from 'fast-deep-equal';
import {z} from 'zod';
import {idSchema} from '../records/fields';

/** The payload of every update: the changed fields and the values that the edit started from. */
export interface FieldUpdate<Fields> {
  id: string;
  changes: Partial<Fields>;
  baseValues: Record<string, unknown>;
}

export const fieldConflictSchema = z.object({
  field: z.string(),
  serverValue: z.unknown(),
  rejectedValue: z.unknown(),
});
export type FieldConflict = z.infer<typeof fieldConflictSchema>;

export function buildFieldUpdateSchema<Shape extends z.ZodRawShape>(
  fieldsSchema: z.ZodObject<Shape>,
): z.ZodType<FieldUpdate<z.output<z.ZodObject<Shape>>>> {
  const schema = z
    .object({
      id: idSchema,
      changes: fieldsSchema.partial().strict(),
      baseValues: z.record(z.string(), z.unknown()),
    })
    .refine(
      ({changes, baseValues}) =>
        Object.keys(changes).every(field => field in baseValues),
      {
        path: ['baseValues'],
      },
    );
  return schema as z.ZodType<FieldUpdate<z.output<z.ZodObject<Shape>>>>;
}

/** Returns the entries of `values` that differ from `record`. */
export function getChangedFields<Fields extends object>(
  record: object,
  values: Fields,
): Partial<Fields> {
  const current = record as Record<string, unknown>;
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        value !== undefined && !isEqual(current[field], value),
    ),
  ) as Partial<Fields>;
}

export function pickFields(
  record: object,
  fields: readonly string[],
): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(record).filter(([field]) => fields.includes(field)),
  );
}

export function buildFieldUpdate<Fields extends object>(
  record: {id: string},
  values: Fields,
): FieldUpdate<Fields> {
  const changes = getChangedFields(record, values);
  return {
    id: record.id,
    changes,
    baseValues: pickFields(record, Object.keys(changes)),
  };
}

/**
 * Splits an update into the changes to apply and the conflicts. A field
 * conflicts if `record` holds neither its base value nor its new value.
 */
export function mergeFieldUpdate<Fields extends object>(
  record: object,
  update: FieldUpdate<Fields>,
): {changes: Partial<Fields>; conflicts: FieldConflict[]} {
  const current = record as Record<string, unknown>;
  const changes: Record<string, unknown> = {};
  const conflicts: FieldConflict[] = [];
  for (const [field, value] of Object.entries(
    getChangedFields(record, update.changes),
  )) {
    if (isEqual(current[field], update.baseValues[field])) {
      changes[field] = value;
    } else {
      conflicts.push({
        field,
        serverValue: current[field],
        rejectedValue: value,
      });
    }
  }
  return {changes: changes as Partial<Fields>, conflicts};
}
