import type {Generated} from 'kysely';

/** Binary objects by key. Keys consist of ASCII letters, digits, `-`, `.` and `/`. */
export interface MediaStore {
  /** Throws a StartupError if the store is not usable. */
  verifyAccess(): Promise<void>;
  /** Resolves once the object is durable. */
  writeObject(key: string, bytes: Buffer, contentType: string): Promise<void>;
  readObject(key: string): Promise<Buffer | undefined>;
  /** Succeeds if the object does not exist. */
  deleteObject(key: string): Promise<void>;
}

/** The row of an erased image has only its ids and times, and blocks a later upload. */
interface MediaTable {
  orgId: string;
  id: string;
  objectKey: string | null;
  contentType: string | null;
  takenAt: string | null;
  uploadedBy: string | null;
  createdAt: Generated<string>;
  erasedAt: string | null;
}

declare module '../database/database.types' {
  interface Tables {
    media: MediaTable;
  }
}
