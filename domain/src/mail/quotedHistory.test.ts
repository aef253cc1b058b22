import {splitQuotedHistory} from './quotedHistory';

test.each([
  [
    'an Outlook separator',
    '-----Ursprüngliche Nachricht-----\nVon: Support\n\nAlt',
  ],
  [
    'an Outlook header block',
    '________________\nFrom: Support\nSent: Monday\n\nOld',
  ],
  [
    'a German attribution',
    'Am 02.02.2026 um 16:10 schrieb Support:\n\n> Alt\n> Älter',
  ],
  [
    'a wrapped attribution',
    'On Mon, 2 Feb 2026, Support\n<support@a.example> wrote:\n> Old',
  ],
  ['a bare quote', '> Alt'],
])('history that starts with %s is split off', (_name, quotedBody) => {
  expect(splitQuotedHistory(`Danke!\n\n${quotedBody}\n`)).toEqual({
    body: 'Danke!',
    quotedBody,
  });
});

test.each([
  [
    'answers between quoted lines',
    '> Welcher Raum?\nRaum 2\n> Seit wann?\nSeit heute',
  ],
  ['nothing but a quote', '> Alt'],
  [
    'a line that only resembles a header',
    'Der Termin:\nVon: 9 Uhr\nBis: 11 Uhr',
  ],
])('a text with %s stays whole', (_name, text) => {
  expect(splitQuotedHistory(text)).toEqual({body: text, quotedBody: ''});
});
