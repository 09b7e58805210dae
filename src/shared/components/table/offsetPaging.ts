import {useState} from 'react';
import {DEFAULT_REPORT_PAGE_SIZE as PAGE_SIZE} from '@frondlet/core/reports';
import type {TablePaging} from './TableBar';

interface LocalPage<Row> {
  pageRows: Row[];
  paging: TablePaging;
}

export function createOffsetPaging(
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

/** Pages rows that are all in memory. */
export function useLocalPaging<Row>(rows: readonly Row[]): LocalPage<Row> {
  const [requestedOffset, setOffset] = useState(0);
  const offset = requestedOffset < rows.length ? requestedOffset : 0;
  return {
    pageRows: rows.slice(offset, offset + PAGE_SIZE),
    paging: createOffsetPaging(offset, rows.length, setOffset),
  };
}
