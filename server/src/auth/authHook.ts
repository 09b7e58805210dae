import {hasPermission, type Permission} from '@frondlet/core/permissions';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../http/ApiError';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {createAccessTokenVerifier} from './tokens';

const BEARER_PATTERN = /^Bearer (.+)$/i;

// The only query of an empty pull. The last sync time is written at most every 30 s.
const AUTH_QUERY = `
  SELECT s.id AS "sessionId", u.id AS "userId", u.org_id AS "orgId", u.role, u.active,
    u.erased_at AS "erasedAt", o.plan_active AS "planActive", o.time_zone AS "timeZone", o.currency,
    coalesce(o.language, 'en') AS language,
    c.clock::float8 AS clock,
    coalesce(s.last_sync_at < now() - interval '30 seconds', true) AS "isSyncTimeStale"
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  JOIN organisations o ON o.id = u.org_id
  JOIN sync_clocks c ON c.org_id = u.org_id
  WHERE s.id = $1`;

interface AccountStatus {
  active: boolean;
  erasedAt?: string | null;
  planActive: boolean;
}

type AuthRow = RequestAuth & AccountStatus & {isSyncTimeStale: boolean};

type AuthHookFactory = (
  permission: Permission,
  recordsSync: boolean,
) => (request: FastifyRequest) => Promise<void>;

export function assertAccountUsable({
  active,
  erasedAt,
  planActive,
}: AccountStatus): void {
  if (!active) {
    throw new ApiError(
      'user_inactive',
      'the user has active=false',
      erasedAt ? {isErased: true} : undefined,
    );
  }
  if (!planActive) {
    throw new ApiError(
      'plan_inactive',
      'the organisation has planActive=false',
    );
  }
}

export function assertPermission(
  {role}: Pick<RequestAuth, 'role'>,
  permission: Permission,
): void {
  if (!hasPermission(role, permission)) {
    throw new ApiError(
      'forbidden',
      `role=${role} lacks permission=${permission}`,
    );
  }
}

export function createAuthHookFactory({
  settings,
  pool,
}: ServerContext): AuthHookFactory {
  const verifyAccessToken = createAccessTokenVerifier(settings.tokenSecret);
  return (permission, recordsSync) => async request => {
    const sessionId = verifyAccessToken(
      BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '',
    );
    const {rows} = await pool.query<AuthRow>({
      name: 'selectAuth',
      text: AUTH_QUERY,
      values: [sessionId],
    });
    const auth = rows[0];
    if (!auth) {
      throw new ApiError('invalid_token', 'the session has ended');
    }
    assertAccountUsable(auth);
    assertPermission(auth, permission);
    request.auth = auth;
    if (recordsSync && auth.isSyncTimeStale) {
      await pool.query(
        'UPDATE accounts SET last_sync_at = now() WHERE user_id = $1',
        [auth.userId],
      );
      await pool.query(
        'UPDATE sessions SET last_sync_at = now() WHERE id = $1',
        [sessionId],
      );
    }
  };
}
