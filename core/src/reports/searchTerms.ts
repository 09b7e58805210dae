import {createSearchKey} from '../text';

/** Returns the distinct words of `searchText` as search keys. A row must match all of them. */
export function splitSearchTerms(searchText: string): string[] {
  return [...new Set(createSearchKey(searchText).match(/\S+/g))];
}
