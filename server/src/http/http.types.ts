import type {Language, Role} from '@frondlet/core/documents';
import type {Permission} from '@frondlet/core/permissions';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import type {Pool} from 'pg';
import type {Database} from '../database/database.types';
import type {JobRunner} from '../jobs/JobRunner';
import type {MediaStore} from '../media/media.types';
import type {ErasureHandler} from '../privacy/privacy.types';
import type {Settings} from '../settings';

/** The caller and their organisation, as stored when the request began. */
export interface RequestAuth {
  sessionId: string;
  userId: string;
  orgId: string;
  role: Role;
  timeZone: string;
  currency: string;
  language: Language;
  /** The organisation's sync clock, in microseconds since the epoch. */
  clock: number;
}

/** The dependencies of the services. The Fastify instance is one. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  pool: Pool;
  mediaStore: MediaStore;
  jobRunner: JobRunner;
}

export type RouteAccess = Permission | 'public';

interface ApiRoute {
  method: string;
  url: string;
  permission: RouteAccess;
}

export type ApiInstance = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyInstance extends ServerContext {
    apiRoutes: ApiRoute[];
    erasureHandlers: ErasureHandler[];
  }

  interface FastifyRequest {
    /** Unset on public routes. */
    auth: RequestAuth;
  }

  interface FastifyContextConfig {
    /** Required on every API route. */
    permission?: RouteAccess;
    /** A request to this route updates the caller's last sync time. */
    recordsSync?: boolean;
  }
}
