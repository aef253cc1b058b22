import {matchCategory} from './matchCategory';

const CATEGORIES = [
  {name: 'Directory', keywords: ['AD', 'Active Directory']},
  {name: 'Network', keywords: ['VPN', 'Firewall', 'Störung']},
  {name: 'Printers', keywords: ['Drucker', '?']},
];

test.each([
  ['ignores case', 'vpn is down', '', 'Network'],
  ['matches inside a compound', 'Etikettendrucker defekt', '', 'Printers'],
  ['folds umlauts', 'STOERUNG', '', 'Network'],
  ['matches a short keyword as a word', 'AD-Konto gesperrt', '', 'Directory'],
  ['skips a short keyword inside a word', 'Download fails', '', undefined],
  ['matches a phrase across lines', '', 'Active\nDirectory', 'Directory'],
  ['prefers the subject', 'Drucker', 'VPN and firewall', 'Printers'],
  ['prefers more matches', 'AD, VPN, firewall', '', 'Network'],
  ['skips a keyword without letters', '', '', undefined],
])('matchCategory %s', (_description, subject, text, expectedName) => {
  expect(matchCategory(CATEGORIES, {subject, text})?.name).toBe(expectedName);
});
