export * from './databaseAdmin';
export * from './resolveDatabaseUrl';
