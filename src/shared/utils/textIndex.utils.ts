import {compareKeys, createSearchKey, createSortKey} from '@frondlet/core/text';

export {splitSearchTerms} from '@frondlet/core/reports';

/** `term` is an element of splitSearchTerms. */
export type TextMatcher<Document> = (
  document: Document,
  term: string,
) => boolean;

/** The matcher caches a search key for each document object. */
export function createTextMatcher<Document extends object>(
  getTexts: (document: Document) => (string | undefined)[],
): TextMatcher<Document> {
  const searchKeys = new WeakMap<Document, string>();
  return (document, term) => {
    let searchKey = searchKeys.get(document);
    if (searchKey === undefined) {
      searchKey = createSearchKey(getTexts(document).join(' '));
      searchKeys.set(document, searchKey);
    }
    return searchKey.includes(term);
  };
}

/** Returns the documents in natural order of their names; ties break by id. */
export function sortByName<Document>(
  documents: ReadonlyMap<string, Document>,
  getName: (document: Document) => string,
): Document[] {
  return [...documents]
    .map(([docId, document]) => ({
      document,
      sortKey: `${createSortKey(getName(document))}\0${docId}`,
    }))
    .sort((left, right) => compareKeys(left.sortKey, right.sortKey))
    .map(({document}) => document);
}
