import {z} from 'zod';
import {
  buildFieldUpdate,
  buildFieldUpdateSchema,
  mergeFieldUpdate,
} from './fieldUpdate';

const base = {id: 'record', title: 'Base', note: null, skills: ['network']};

describe('buildFieldUpdate', () => {
  test('holds only the changed fields and their base values', () => {
    const values = {title: 'Phone', note: null, skills: ['network']};

    expect(buildFieldUpdate(base, values)).toEqual({
      id: 'record',
      changes: {title: 'Phone'},
      baseValues: {title: 'Base'},
    });
  });

  test('treats null as a change and undefined as none', () => {
    const {changes} = buildFieldUpdate(base, {title: null, skills: undefined});

    expect(changes).toStrictEqual({title: null});
  });
});

describe('mergeFieldUpdate', () => {
  const update = buildFieldUpdate(base, {title: 'Phone'});

  test('applies a field that still has its base value', () => {
    expect(mergeFieldUpdate({...base, note: 'Server'}, update)).toEqual({
      changes: {title: 'Phone'},
      conflicts: [],
    });
  });

  test('reports a field that has a third value', () => {
    expect(mergeFieldUpdate({...base, title: 'Server'}, update)).toEqual({
      changes: {},
      conflicts: [
        {field: 'title', serverValue: 'Server', rejectedValue: 'Phone'},
      ],
    });
  });

  test('skips a field that already has the new value', () => {
    expect(mergeFieldUpdate({...base, title: 'Phone'}, update)).toEqual({
      changes: {},
      conflicts: [],
    });
  });

  test('compares arrays by value', () => {
    const skillsUpdate = buildFieldUpdate(base, {skills: []});

    expect(
      mergeFieldUpdate({...base, skills: ['network']}, skillsUpdate).changes,
    ).toEqual({skills: []});
  });
});

describe('buildFieldUpdateSchema', () => {
  const schema = buildFieldUpdateSchema(z.object({title: z.string()}));

  test.each([
    ['a known field', {title: 'Phone'}, {title: 'Base'}, true],
    ['a change without its base value', {title: 'Phone'}, {}, false],
    ['an unknown field', {role: 'admin'}, {role: 'technician'}, false],
  ])('validates %s', (_description, changes, baseValues, isValid) => {
    expect(schema.safeParse({id: 'record', changes, baseValues}).success).toBe(
      isValid,
    );
  });
});
