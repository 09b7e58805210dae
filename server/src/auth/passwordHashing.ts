import {hash, verify} from '@node-rs/argon2';

// OWASP's parameters for argon2id, which is the library's default algorithm.
const ARGON2_OPTIONS = {memoryCost: 19_456, timeCost: 2, parallelism: 1};

/** Keyboards differ in how they encode accents, so the password is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize('NFKC'));
}
