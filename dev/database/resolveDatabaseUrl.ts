import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {
  parseVariables,
  variablesSchema,
  type Environment,
} from '../../server/src/settings';

const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/run/postgresql', '/tmp'];
// The URL class rejects libpq's form with a user and no host, postgres://user@/name?host=/socket.
const DATABASE_URL_PATTERN = /^(\w+:\/\/[^/?]*)[^?]*/;

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  return databaseUrl.replace(
    DATABASE_URL_PATTERN,
    `$1/${encodeURIComponent(databaseName)}`,
  );
}

/**
 * Returns the URL of `databaseName` on the server that DATABASE_URL names, else
 * the PG* variables, else the local Unix socket, else localhost.
 */
export function resolveDatabaseUrl(
  environment: Environment,
  databaseName: string,
): string {
  if (environment.DATABASE_URL) {
    const {DATABASE_URL} = parseVariables(
      variablesSchema.pick({DATABASE_URL: true}),
      environment,
    );
    return replaceDatabaseName(DATABASE_URL, databaseName);
  }
  const port = environment.PGPORT || '5432';
  const parameters = new URLSearchParams({
    host:
      environment.PGHOST ||
      SOCKET_DIRECTORIES.find(directory =>
        existsSync(`${directory}/.s.PGSQL.${port}`),
      ) ||
      'localhost',
    port,
    user: environment.PGUSER || userInfo().username,
    ...(environment.PGPASSWORD && {password: environment.PGPASSWORD}),
  });
  // libpq does not decode "+" as a space.
  const query = parameters.toString().replaceAll('+', '%20');
  return replaceDatabaseName(`postgres://?${query}`, databaseName);
}
