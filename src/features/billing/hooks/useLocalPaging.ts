import {useState} from 'react';
import type {TablePaging} from '../../../shared/components/table';
import {createPaging, PAGE_SIZE} from '../paging.utils';

interface LocalPage<Row> {
  pageRows: Row[];
  paging: TablePaging;
}

/** Pages rows that are all in memory. */
export function useLocalPaging<Row>(rows: readonly Row[]): LocalPage<Row> {
  const [requestedOffset, setOffset] = useState(0);
  const offset = requestedOffset < rows.length ? requestedOffset : 0;
  return {
    pageRows: rows.slice(offset, offset + PAGE_SIZE),
    paging: createPaging(offset, rows.length, setOffset),
  };
}
