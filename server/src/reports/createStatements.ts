import {getDateInTimeZone} from '@frondlet/core/dates';
import {
  REPORTS,
  splitSearchTerms,
  type ReportCollection,
  type ReportQuery,
} from '@frondlet/core/reports';
import type {Database} from '../database/database.types';
import type {RequestAuth} from '../http/http.types';
import {createEntrySource} from './entries.sources';
import {
  createCustomerSource,
  createPlantSource,
  createSpeciesSource,
} from './masterData.sources';
import {createRentalSource} from './rentals.source';
import type {ReportContext, ReportSource} from './reportSource.types';
import {ReportStatements, type FilterCondition} from './ReportStatements';

const SOURCE_FACTORIES: {
  [Name in ReportCollection]: (context: ReportContext) => ReportSource<Name>;
} = {
  plants: createPlantSource,
  rentals: createRentalSource,
  careEntries: context => createEntrySource('care_entries', context),
  conditionEntries: context => createEntrySource('condition_entries', context),
  customers: createCustomerSource,
  species: createSpeciesSource,
};

export type ReportScope = Pick<RequestAuth, 'orgId' | 'timeZone'>;

function createLikePattern(term: string): string {
  return `%${term.replace(/[\\%_]/g, '\\$&')}%`;
}

export async function createStatements(
  database: Database,
  {orgId, timeZone}: ReportScope,
  collection: ReportCollection,
  query: ReportQuery,
): Promise<ReportStatements> {
  const today = getDateInTimeZone(Date.now(), timeZone);
  const context = {database, orgId, timeZone, today, query};
  const source = SOURCE_FACTORIES[collection](
    context,
  ) as ReportSource<ReportCollection>;
  const conditions: FilterCondition[] = [];
  const patterns = splitSearchTerms(query.search ?? '').map(createLikePattern);
  for (const name of REPORTS[collection].filters) {
    const filter = await (name === 'search'
      ? patterns.length > 0 && source.filters.search(patterns)
      : query[name] !== undefined && source.filters[name](query[name]));
    if (filter) {
      conditions.push({name, ...filter});
    }
  }
  return new ReportStatements(collection, context, source, conditions);
}
