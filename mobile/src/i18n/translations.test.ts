import {de} from './de';
import {en} from './en';

/** Replaces each text with the sorted names of its placeholders. */
function listPlaceholders(node: object | string): unknown {
  if (typeof node === 'string')
    return [...new Set(node.match(/{{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(node).map(([key, child]) => [
      key,
      listPlaceholders(child as object | string),
    ]),
  );
}

test('German and English have the same keys and placeholders', () => {
  expect(listPlaceholders(en)).toEqual(listPlaceholders(de));
});
