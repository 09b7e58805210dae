import {createCipheriv, createDecipheriv, randomBytes} from 'node:crypto';
import {deserialize, serialize} from 'node:v8';
import {deriveKey} from '../auth/tokens';
import type {MailContent} from './mail.types';

// A queued mail can hold an invitation or reset code, which a database dump must not reveal.
const ALGORITHM = 'aes-256-gcm';
const KEY_PURPOSE = 'mail content';
const IV_LENGTH = 12;
const HEADER_LENGTH = IV_LENGTH + 16;

/** Returns the initialisation vector, the authentication tag and the ciphertext, concatenated. */
export function encryptMailContent(
  tokenSecret: string,
  content: MailContent,
): Buffer {
  const iv = randomBytes(IV_LENGTH);
  const key = deriveKey(tokenSecret, KEY_PURPOSE);
  const cipher = createCipheriv(ALGORITHM, key, iv);
  const ciphertext = [cipher.update(serialize(content)), cipher.final()];
  return Buffer.concat([iv, cipher.getAuthTag(), ...ciphertext]);
}

export function decryptMailContent(
  tokenSecret: string,
  bytes: Buffer,
): MailContent {
  const decipher = createDecipheriv(
    ALGORITHM,
    deriveKey(tokenSecret, KEY_PURPOSE),
    bytes.subarray(0, IV_LENGTH),
  ).setAuthTag(bytes.subarray(IV_LENGTH, HEADER_LENGTH));
  return deserialize(
    Buffer.concat([
      decipher.update(bytes.subarray(HEADER_LENGTH)),
      decipher.final(),
    ]),
  );
}
