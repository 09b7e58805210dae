import {v7 as createUuid} from 'uuid';

/** Time-ordered ids keep the server's index inserts on few pages. Only their end is random. */
export function createId(): string {
  return createUuid();
}
