import {sql} from 'kysely';
import {encodeUuidArray} from '../database/arrayParameters';
import {executeStatement} from './executeStatement';
import {matchPlant, selectIds} from './reportExpressions';
import type {
  FilterExpression,
  ReportContext,
  SqlExpression,
} from './reportSource.types';

const BROAD_MATCH_SHARE = 0.15;

/** The plants that match the same patterns. */
interface PlantGroup {
  /** By pattern index. */
  matchFlags: boolean[];
  /** The group's fraction of all plants. */
  share: number;
  /** Comma-separated; null when share > 0.5, since only the smaller side is ever listed. */
  plantIds: string | null;
}

interface PlantSearch {
  /** Conditions on record.plant_id, by pattern index. */
  conditions: SqlExpression[];
  /** The plants that match every pattern. */
  intersection: FilterExpression;
  /** Every other plant fails at least one of the patterns with these indexes. Empty when every plant matches. */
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

/** `plantIds` is comma-separated. Unlike a subquery, an array is cheap per row and has a row estimate. */
function matchPlantIds(plantIds: string | null): SqlExpression {
  return plantIds
    ? sql`record.plant_id = ANY(${encodeUuidArray(plantIds.split(','))}::uuid[])`
    : sql`false`;
}

function selectPlants(
  groups: PlantGroup[],
  isMatch: (group: PlantGroup) => boolean,
): FilterExpression {
  const isMajority = sumShares(groups.filter(group => !isMatch(group))) < 0.5;
  const listedIds = groups
    .filter(group => isMatch(group) !== isMajority)
    .map(group => group.plantIds)
    .join();
  const isListed = matchPlantIds(listedIds);
  const isBroad = sumShares(groups.filter(isMatch)) > BROAD_MATCH_SHARE;
  return isMajority
    ? {expression: sql`(NOT ${isListed})`, complement: isListed, isBroad}
    : {expression: isListed, isBroad};
}

/** Matches `patterns` against each plant's code and species. */
export async function resolvePlantSearch(
  {database, orgId}: ReportContext,
  patterns: readonly string[],
): Promise<PlantSearch> {
  const flags = sql.raw(patterns.map((_, index) => `flag${index}`).join());
  const share = sql`count(*) / sum(count(*)) OVER ()::float8`;
  const groups = await executeStatement<PlantGroup>(
    database,
    sql`
    SELECT ARRAY[${flags}] AS match_flags, ${share} AS share,
      CASE WHEN ${share} <= 0.5 THEN array_to_string(array_agg(id), ',') END AS plant_ids
    FROM (
      SELECT id, ${sql.join(patterns.map(pattern => matchPlant(orgId, pattern)))}
      FROM plants WHERE org_id = ${orgId} AND NOT deleted
    ) AS plant (id, ${flags})
    GROUP BY ${flags}`,
    {usesParallelWorkers: false},
  );
  const indexes = [...patterns.keys()];
  return {
    decisiveIndexes: listDecisiveIndexes(groups, indexes),
    conditions: indexes.map(
      index =>
        selectPlants(groups, group => group.matchFlags[index]!).expression,
    ),
    intersection: selectPlants(groups, group =>
      group.matchFlags.every(Boolean),
    ),
  };
}

/** Returns a condition on record.plant_id. */
export async function resolveSpeciesPlants(
  {database, orgId}: ReportContext,
  speciesId: string,
): Promise<SqlExpression> {
  const {rows} = await sql<{plantIds: string | null}>`
    SELECT string_agg(id::text, ',') AS plant_ids
    FROM ${selectIds(orgId, 'plants', sql`species_id = ${speciesId}`)} AS plant
  `.execute(database);
  return matchPlantIds(rows[0]!.plantIds);
}
