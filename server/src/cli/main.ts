import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {Command} from 'commander';
import {ApiError} from '../http/ApiError';
import {exitWithError, StartupError} from '../StartupError';

const SOURCE_DIRECTORY = join(__dirname, '..');

const program = new Command('npm run admin --').description(
  'Operator commands for a Frondlet server',
);

// The default export of each server/src/<area>/*.commands.ts adds that area's commands.
readdirSync(SOURCE_DIRECTORY, {recursive: true, encoding: 'utf8'})
  .filter(path => path.endsWith('.commands.ts'))
  .forEach(path => require(join(SOURCE_DIRECTORY, path)).default(program));

program
  .parseAsync()
  .catch(error =>
    exitWithError(
      error instanceof ApiError ? new StartupError(error.message) : error,
    ),
  );
