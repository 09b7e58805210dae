import {
  statementFilterSchema,
  type StatementFilter,
} from '@frondlet/core/billing';
import type {ListParams} from '../../app/navigation/route.types';
import type {TablePaging} from '../../shared/components/table';

export const PAGE_SIZE = 50;

/** Keeps the URL's valid filters. Without a sort, the newest statement is first. */
export function parseStatementFilter(params: ListParams): StatementFilter {
  const validEntries = Object.entries(statementFilterSchema.shape)
    .filter(
      ([name, schema]) =>
        params[name] && schema.safeParse(params[name]).success,
    )
    .map(([name]) => [name, params[name]]);
  return statementFilterSchema.parse({
    order: 'desc',
    ...Object.fromEntries(validEntries),
  });
}

export function createPaging(
  offset: number,
  totalCount: number,
  setOffset: (offset: number) => void,
): TablePaging {
  const nextOffset = offset + PAGE_SIZE;
  return {
    offset,
    totalCount,
    rowCount: Math.max(0, Math.min(PAGE_SIZE, totalCount - offset)),
    onPrevious:
      offset > 0 ? () => setOffset(Math.max(0, offset - PAGE_SIZE)) : undefined,
    onNext: nextOffset < totalCount ? () => setOffset(nextOffset) : undefined,
  };
}
