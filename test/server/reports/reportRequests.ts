import type {ReportCollection, ReportRow} from '@frondlet/core/reports';
import {expect} from 'expect';
import type {ReportFixture} from './reportFixture';

export function listIds(rows: readonly {id: string}[]) {
  return rows.map(row => row.id);
}

export async function fetchAllRows<Name extends ReportCollection>(
  fixture: ReportFixture,
  collection: Name,
  query: object = {},
  limit = 500,
) {
  const rows: ReportRow<Name>[] = [];
  const totalCounts = new Set<number>();
  let cursor: string | undefined;
  do {
    const {data} = await fixture.client.get(`/reports/${collection}`, {
      params: {...query, limit, cursor},
    });
    expect(data.error).toBeUndefined();
    rows.push(...data.rows);
    totalCounts.add(data.totalCount);
    expect(rows.length).toBeLessThanOrEqual(data.totalCount);
    cursor = data.nextCursor;
  } while (cursor);
  expect([...totalCounts]).toEqual([rows.length]);
  return rows;
}
