import {
  collectionDefinitions,
  collectionNames,
  commandDefinitions,
  idSchema,
} from '@servitakt/domain';
import {z} from 'zod';
import {createI18n} from '@app/i18n/createI18n';
import {getEnumGroup, getReferencedCollection} from './fieldKinds';
import {isDisplayedField} from './fieldLabels';
import {getValueFormatter} from './valueFormatters';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const ID_PATTERN = z.toJSONSchema(idSchema).pattern;

const auditedCollections = collectionNames.filter(
  name => !collectionDefinitions[name].isUnaudited,
);

/** Resolves unions and arrays to the schemas of their members. */
function listMemberSchemas(schema: JsonSchema): JsonSchema[] {
  const members = schema.anyOf ?? schema.oneOf ?? schema.items;
  return members
    ? ([members].flat() as JsonSchema[]).flatMap(listMemberSchemas)
    : [schema];
}

const displayedValues = auditedCollections
  .filter(name => !collectionDefinitions[name].isSecret)
  .flatMap(collection =>
    listMemberSchemas(
      z.toJSONSchema(collectionDefinitions[collection].schema, {
        unrepresentable: 'any',
      }),
    )
      .flatMap(({properties = {}}) => Object.entries(properties))
      .filter(([field]) => isDisplayedField(field) && !getValueFormatter(field))
      .flatMap(([field, schema]) =>
        listMemberSchemas(schema as JsonSchema).map(member => ({
          collection,
          field,
          schema: member,
        })),
      ),
  );

describe.each(['de', 'en'] as const)('language %s', language => {
  const i18n = createI18n(language);
  const listMissingKeys = (keys: string[]): string[] =>
    keys.filter(key => !i18n.exists(key, {fallbackLng: false}));

  test('every audited collection has a label', () => {
    const keys = auditedCollections.map(name => `records.collections.${name}`);

    expect(listMissingKeys(keys)).toEqual([]);
  });

  test('every command has a label', () => {
    const keys = Object.keys(commandDefinitions).map(
      type => `records.commands.${type}`,
    );

    expect(listMissingKeys(keys)).toEqual([]);
  });

  test('every enum value of a displayed field has a label', () => {
    const keys = displayedValues.flatMap(({collection, field, schema}) =>
      (schema.enum ?? (schema.const ? [schema.const] : [])).map(
        value =>
          `${getEnumGroup(field, collection) ?? `${collection}.${field}`}.${String(value)}`,
      ),
    );

    expect(keys).toContain('tickets.priorities.high');
    expect(listMissingKeys(keys)).toEqual([]);
  });
});

test('every displayed id field has a referenced collection', () => {
  const idFields = displayedValues
    .filter(({schema}) => schema.pattern === ID_PATTERN)
    .map(({field}) => field);

  expect(idFields).toContain('statusId');
  expect(idFields.filter(field => !getReferencedCollection(field))).toEqual([]);
});

test('every displayed object field has a formatter', () => {
  const objectFields = displayedValues
    .filter(({schema}) => schema.type === 'object')
    .map(({collection, field}) => `${collection}.${field}`);

  expect(objectFields).toEqual([]);
});
