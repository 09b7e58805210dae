import type {DocumentOf} from '@frondlet/core/documents';
import {
  DEFAULT_REPORT_PAGE_SIZE,
  type ReportCollection,
  type ReportFilters,
  type ReportPage,
  type ReportRow,
} from '@frondlet/core/reports';
import type {LocalChanges} from '../hooks/useLocalChanges';
import {
  buildLocalRow,
  matchesFilters,
  type LocalRowSources,
} from './localRows.utils';

/** Updates or removes the affected rows. Changed documents that the first page lacks are put at its top. */
export function applyLocalChanges<Name extends ReportCollection>(
  collection: Name,
  page: ReportPage<ReportRow<Name>>,
  filters: ReportFilters,
  {changedIds, documents}: LocalChanges<Name>,
  sources: LocalRowSources,
): ReportPage<ReportRow<Name>> {
  function buildMatchingRows(document?: DocumentOf<Name>): ReportRow<Name>[] {
    const row = document && buildLocalRow(collection, document, sources);
    return row && matchesFilters(collection, row, filters, sources)
      ? [row]
      : [];
  }

  const keptRows = page.rows.flatMap(row => {
    if (documents.has(row.id)) {
      return buildMatchingRows(documents.get(row.id));
    }
    const hasChangedReference = Object.values(row).some(value =>
      changedIds.has(value),
    );
    return hasChangedReference
      ? buildMatchingRows(row as DocumentOf<Name>)
      : [row];
  });
  const pageIds = new Set(page.rows.map(row => row.id));
  const addedRows = [...(page.previousCursor ? [] : documents)]
    .filter(
      ([id]) => !pageIds.has(id) && (changedIds.has(id) || !page.nextCursor),
    )
    .flatMap(([, document]) => buildMatchingRows(document))
    .reverse();
  // A document that the server has is probably counted already, on a later page.
  const addedCount = addedRows.filter(
    row => !page.nextCursor || !row.serverUpdatedAt,
  ).length;
  return {
    ...page,
    rows: [...addedRows.slice(0, DEFAULT_REPORT_PAGE_SIZE), ...keptRows],
    totalCount:
      page.totalCount - page.rows.length + keptRows.length + addedCount,
  };
}
