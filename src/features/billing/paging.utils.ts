import type {TablePaging} from '../../shared/components/table';

export const PAGE_SIZE = 50;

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
