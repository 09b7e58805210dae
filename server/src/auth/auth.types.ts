import type {Role} from '@frondlet/core/documents';
import type {Generated} from 'kysely';

/** The part of a user that is never synced. */
interface AccountsTable {
  userId: string;
  /** Null for an erased user. */
  passwordHash: string | null;
  lastSyncAt: string | null;
}

interface SessionsTable {
  id: Generated<string>;
  userId: string;
  tokenHash: Buffer;
  /** Valid until the token in tokenHash is first used. */
  previousTokenHash: Buffer | null;
  lastSyncAt: string | null;
  expiresAt: string;
}

interface InvitationsTable {
  id: Generated<string>;
  orgId: string;
  email: string;
  role: Role;
  codeHash: Buffer;
  createdAt: Generated<string>;
  expiresAt: string;
}

declare module '../database/database.types' {
  interface Tables {
    accounts: AccountsTable;
    sessions: SessionsTable;
    invitations: InvitationsTable;
    passwordResets: {codeHash: Buffer; userId: string; expiresAt: string};
    rateLimits: {keyHash: Buffer; attemptCount: number; expiresAt: string};
  }
}
