import {decryptCredential, encryptCredential} from './credentialCipher';

const owner = {tenantId: 'tenant', id: 'mailbox'};
const encoded = encryptCredential('secret', owner, 'Paßwort €');

test('a credential decrypts with its secret and owner', () => {
  expect(decryptCredential('secret', owner, encoded)).toBe('Paßwort €');
});

test('a credential does not decrypt with another secret', () => {
  expect(() => decryptCredential('other', owner, encoded)).toThrow();
});

test('a credential does not decrypt for another tenant', () => {
  expect(() =>
    decryptCredential('secret', {...owner, tenantId: 'other'}, encoded),
  ).toThrow();
});
