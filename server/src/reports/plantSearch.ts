import {sql} from 'kysely';
import {matchPlant} from './reportExpressions';
import type {ReportContext, SqlExpression} from './reportSource.types';

/**
 * Returns a condition on record.plant_id that lists the plants matching `pattern`, or the others
 * if they are fewer. Unlike a subquery, an array is cheap per row and has a row estimate.
 */
export async function resolvePlantSearch(
  {database, orgId}: ReportContext,
  pattern: string,
): Promise<SqlExpression> {
  const {rows} = await sql<{isMatch: boolean; plantIds: string | null}>`
    WITH plant AS (
      SELECT array_agg(id) FILTER (WHERE is_match) AS matching_ids,
        array_agg(id) FILTER (WHERE NOT is_match) AS other_ids,
        count(*) FILTER (WHERE is_match) * 2 <= count(*) AS is_match
      FROM (
        SELECT id, ${matchPlant(orgId, pattern)} AS is_match FROM plants
        WHERE org_id = ${orgId} AND NOT deleted OFFSET 0
      ) AS candidate
    )
    SELECT is_match, (CASE WHEN is_match THEN matching_ids ELSE other_ids END)::text AS plant_ids
    FROM plant`.execute(database);
  const {isMatch, plantIds} = rows[0]!;
  const isListed = plantIds
    ? sql`record.plant_id = ANY(${plantIds}::uuid[])`
    : sql`false`;
  return isMatch ? isListed : sql`NOT ${isListed}`;
}
