import {sql} from 'kysely';
import {matchPlant} from './reportExpressions';
import type {ReportContext, SqlExpression} from './reportSource.types';

/** The plants that match the same patterns. */
interface PlantGroup {
  /** By pattern index. */
  matchFlags: boolean[];
  /** The group's fraction of all plants. */
  share: number;
  /** Comma-separated; null when share > 0.5, since only the smaller side is ever listed. */
  plantIds: string | null;
}

interface PlantMatches {
  /** A condition on record.plant_id. Unlike a subquery, its array is cheap per row and has a row estimate. */
  condition: SqlExpression;
  extent: 'minority' | 'majority' | 'all';
}

interface PlantSearch {
  /** By pattern index. */
  conditions: SqlExpression[];
  /** The plants that match every pattern. */
  intersection: PlantMatches;
  /** Every other plant fails at least one of the patterns with these indexes. */
  decisiveIndexes: number[];
}

function sumShares(groups: PlantGroup[]): number {
  return groups.reduce((sum, {share}) => sum + share, 0);
}

/** Prefers the patterns that the fewest plants match, which mostly leaves one. */
function listDecisiveIndexes(
  groups: PlantGroup[],
  indexes: number[],
): number[] {
  const getShare = (index: number): number =>
    sumShares(groups.filter(group => group.matchFlags[index]));
  const rarestFirst = indexes.toSorted(
    (left, right) => getShare(left) - getShare(right),
  );
  const failedIndexes = groups.flatMap(
    group => rarestFirst.find(index => !group.matchFlags[index]) ?? [],
  );
  return [...new Set(failedIndexes)];
}

function selectPlants(
  groups: PlantGroup[],
  isMatch: (group: PlantGroup) => boolean,
): PlantMatches {
  const isMajority = sumShares(groups.filter(group => !isMatch(group))) < 0.5;
  const listedIds = groups
    .filter(group => isMatch(group) !== isMajority)
    .map(group => group.plantIds)
    .join();
  const isListed = listedIds
    ? sql`record.plant_id = ANY(${`{${listedIds}}`}::uuid[])`
    : sql`false`;
  return isMajority
    ? {
        condition: sql`(NOT ${isListed})`,
        extent: listedIds ? 'majority' : 'all',
      }
    : {condition: isListed, extent: 'minority'};
}

/** Matches `patterns` against each plant's code and species. */
export async function resolvePlantSearch(
  {database, orgId}: ReportContext,
  patterns: readonly string[],
): Promise<PlantSearch> {
  const flags = sql.raw(patterns.map((_, index) => `flag${index}`).join());
  const share = sql`count(*) / sum(count(*)) OVER ()::float8`;
  const {rows: groups} = await sql<PlantGroup>`
    SELECT ARRAY[${flags}] AS match_flags, ${share} AS share,
      CASE WHEN ${share} <= 0.5 THEN array_to_string(array_agg(id), ',') END AS plant_ids
    FROM (
      SELECT id, ${sql.join(patterns.map(pattern => matchPlant(orgId, pattern)))}
      FROM plants WHERE org_id = ${orgId} AND NOT deleted
    ) AS plant (id, ${flags})
    GROUP BY ${flags}`.execute(database);
  const indexes = [...patterns.keys()];
  return {
    decisiveIndexes: listDecisiveIndexes(groups, indexes),
    conditions: indexes.map(
      index =>
        selectPlants(groups, group => group.matchFlags[index]!).condition,
    ),
    intersection: selectPlants(groups, group =>
      group.matchFlags.every(Boolean),
    ),
  };
}
