import {createHash, createHmac, randomBytes} from 'node:crypto';
import {createSigner, createVerifier} from 'fast-jwt';
import {ApiError} from '../http/ApiError';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const VERIFIED_TOKEN_CACHE_SIZE = 5_000;

/** Returns a 32-byte value that is specific to `purpose`, so that no two uses of TOKEN_SECRET share a key. */
export function deriveKey(tokenSecret: string, purpose: string): Buffer {
  return createHmac('sha256', tokenSecret).update(purpose).digest();
}

/** Tokens and codes are random, so an unsalted hash protects them. */
export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The successor is deterministic, so repeated or concurrent refreshes with one token all return the same one. */
export function deriveNextRefreshToken(
  tokenSecret: string,
  refreshToken: string,
): string {
  return deriveKey(tokenSecret, `refresh token ${refreshToken}`).toString(
    'base64url',
  );
}

export function signAccessToken(
  tokenSecret: string,
  sessionId: string,
  lifetimeMs = ACCESS_TOKEN_LIFETIME_MS,
): string {
  return createSigner({
    key: deriveKey(tokenSecret, 'access token'),
    algorithm: 'HS256',
    expiresIn: lifetimeMs,
    jti: randomBytes(6).toString('base64url'),
  })({sid: sessionId});
}

/** The returned function yields the token's session id, or throws invalid_token. */
export function createAccessTokenVerifier(
  tokenSecret: string,
): (accessToken: string) => string {
  const verifyToken = createVerifier({
    key: deriveKey(tokenSecret, 'access token'),
    algorithms: ['HS256'],
  });
  // fast-jwt's cache hashes the token on every call, which costs nearly as much as verifying it.
  const claimsByToken = new Map<string, {sid: string; exp: number}>();
  return accessToken => {
    const cachedClaims = claimsByToken.get(accessToken);
    if (cachedClaims && Date.now() < cachedClaims.exp * 1_000) {
      return cachedClaims.sid;
    }
    try {
      const claims = verifyToken(accessToken);
      if (claimsByToken.size >= VERIFIED_TOKEN_CACHE_SIZE) {
        claimsByToken.clear();
      }
      claimsByToken.set(accessToken, claims);
      return claims.sid;
    } catch {
      throw new ApiError(
        'invalid_token',
        'the access token is missing, invalid or expired',
      );
    }
  };
}
