import {InvalidArgumentError} from 'commander';
import type * as z from 'zod';
import type {Database} from '../database/database.types';
import {openDatabase} from '../database/migrate';
import {loadEnvironment, parseVariables, variablesSchema} from '../settings';
import type {Pool} from 'pg';

/** Opens and migrates the database that DATABASE_URL names, and closes it after `operation`. */
export async function runWithDatabase<Result>(
  operation: (database: Database, pool: Pool) => Promise<Result>,
): Promise<Result> {
  const {DATABASE_URL} = parseVariables(
    variablesSchema.pick({DATABASE_URL: true}),
    loadEnvironment(),
  );
  const {database, pool} = await openDatabase(DATABASE_URL);
  try {
    return await operation(database, pool);
  } finally {
    await database.destroy();
  }
}

/** Returns a commander argument parser that validates with `schema`. */
export function createOptionParser<Value>(
  schema: z.ZodType<Value>,
): (text: string) => Value {
  return text => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(result.error.issues[0]!.message);
    }
    return result.data;
  };
}

export function printValues(values: object, asJson = false): void {
  console.log(
    asJson
      ? JSON.stringify(values)
      : Object.entries(values)
          .map(([name, value]) => `${name}: ${value}`)
          .join('\n'),
  );
}
