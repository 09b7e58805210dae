import {hasPermission, type Permission} from '@frondlet/core/permissions';
import DataLoader from 'dataloader';
import type {FastifyRequest} from 'fastify';
import type {Pool} from 'pg';
import {encodeUuidArray} from '../database/arrayParameters';
import {ApiError} from '../http/ApiError';
import type {RequestAuth, ServerContext} from '../http/http.types';
import {createAccessTokenVerifier} from './tokens';

const BEARER_PATTERN = /^Bearer (.+)$/i;

// The only query of an empty pull. The last sync time is written at most every 30 s.
const SESSION_QUERY = `
  SELECT s.id AS "sessionId", u.id AS "userId", u.org_id AS "orgId", u.role, u.active,
    u.erased_at AS "erasedAt", o.plan_active AS "planActive", o.time_zone AS "timeZone", o.currency,
    coalesce(o.language, 'en') AS language,
    c.clock::float8 AS clock,
    coalesce(s.last_sync_at < now() - interval '30 seconds', true) AS "isSyncTimeStale"
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  JOIN organisations o ON o.id = u.org_id
  JOIN sync_clocks c ON c.org_id = u.org_id
  WHERE s.id = session_id`;

// OFFSET 0 forces one lookup by primary key per id. Node parses one JSON value faster than rows.
const AUTH_QUERY = `
  SELECT json_agg(auth) AS sessions
  FROM unnest((SELECT $1::uuid[])) AS session_id, LATERAL (${SESSION_QUERY} OFFSET 0) AS auth`;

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

async function loadSessions(
  pool: Pool,
  sessionIds: readonly string[],
): Promise<(AuthRow | undefined)[]> {
  const {rows} = await pool.query<{sessions: AuthRow[] | null}>({
    name: 'selectAuth',
    text: AUTH_QUERY,
    values: [encodeUuidArray(sessionIds)],
  });
  const rowsById = new Map(rows[0]!.sessions?.map(row => [row.sessionId, row]));
  return sessionIds.map(sessionId => rowsById.get(sessionId));
}

export function createAuthHookFactory({
  settings,
  pool,
}: ServerContext): AuthHookFactory {
  const verifyAccessToken = createAccessTokenVerifier(settings.tokenSecret);
  // Requests that arrive together share one query. Nothing is cached, so a revocation applies at once.
  const sessionLoader = new DataLoader(
    (sessionIds: readonly string[]) => loadSessions(pool, sessionIds),
    {cache: false, batchScheduleFn: setImmediate},
  );
  return (permission, recordsSync) => async request => {
    const sessionId = verifyAccessToken(
      BEARER_PATTERN.exec(request.headers.authorization ?? '')?.[1] ?? '',
    );
    const auth = await sessionLoader.load(sessionId);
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
