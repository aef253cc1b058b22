import {buildSearchTokens, parseSearchText} from './searchTokens';

function isMatch(storedText: string, typedText: string) {
  const tokens = buildSearchTokens([storedText]);
  return parseSearchText(typedText).every(token => tokens.includes(token));
}

const spellings = ['Müller', 'Mueller', 'Muller', 'MÜLLER', 'Mu\u0308ller'];

test.each(spellings)('every spelling finds %s', storedText => {
  expect(spellings.filter(typed => !isMatch(storedText, typed))).toEqual([]);
});

test.each([
  ['Straßenbau Weiß', 'strassenbau weiss'],
  ['Strasse', 'Straße'],
  ['Bäuerle', 'Baeuerle'],
  ['Café René', 'cafe rene'],
  ['VPN-Tunnel zur Filiale', 'filiale tunnel'],
  ['1042 Drucker', '#1042'],
  ['anna.berger@kanzlei.example', 'berger@kanz'],
  ['Datenschutzgrundverordnung', 'Datenschutzgrundverordnung'],
])('%s is found by %s', (storedText, typedText) => {
  expect(isMatch(storedText, typedText)).toBe(true);
});

test.each(['Mueller', 'Michael', 'Steuerbüro', 'Größe', 'Queue'])(
  '%s matches after every keystroke',
  word => {
    const prefixes = Array.from(word, (_, index) => word.slice(0, index + 1));

    expect(prefixes.filter(prefix => !isMatch(word, prefix))).toEqual([]);
  },
);

test.each(['ller', 'Meier', 'Müller AG'])(
  'Müller KG is not found by %s',
  typedText => {
    expect(isMatch('Müller KG', typedText)).toBe(false);
  },
);

test('punctuation and emoji yield no token', () => {
  expect(parseSearchText(' #!? 🖨️ ')).toEqual([]);
});

test('null is skipped and a number is indexed', () => {
  expect(buildSearchTokens([null, 12])).toEqual(['1', '12']);
});

test('a token never ends inside a surrogate pair', () => {
  expect(buildSearchTokens(['𠮷田'])).toEqual(['𠮷', '𠮷田']);
});

test('a long text yields at most 600 tokens', () => {
  const words = Array.from({length: 500}, (_, index) =>
    `${index}`.padEnd(30, 'x'),
  );

  expect(buildSearchTokens(words).length).toBeLessThanOrEqual(600);
});
