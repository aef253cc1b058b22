import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const TAG_LENGTH = 16;

/** The record that a ciphertext belongs to. It does not decrypt for any other. */
interface CredentialOwner {
  tenantId: string;
  id: string;
}

function deriveKey(secret: string, {tenantId, id}: CredentialOwner): Buffer {
  return Buffer.from(
    hkdfSync('sha256', secret, '', `${tenantId}/${id}`, KEY_LENGTH),
  );
}

/** Returns the IV, the authentication tag and the ciphertext as one Base64 string. */
export function encryptCredential(
  secret: string,
  owner: CredentialOwner,
  plaintext: string,
): string {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret, owner), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString(
    'base64',
  );
}

/** Throws if `secret` or `owner` differs from the encryption, or if `encoded` was altered. */
export function decryptCredential(
  secret: string,
  owner: CredentialOwner,
  encoded: string,
): string {
  const bytes = Buffer.from(encoded, 'base64');
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(secret, owner),
    bytes.subarray(0, IV_LENGTH),
    {authTagLength: TAG_LENGTH},
  ).setAuthTag(bytes.subarray(IV_LENGTH, IV_LENGTH + TAG_LENGTH));
  return Buffer.concat([
    decipher.update(bytes.subarray(IV_LENGTH + TAG_LENGTH)),
    decipher.final(),
  ]).toString();
}
