import {
  COLLECTIONS,
  type Collection,
  type DocumentOf,
} from '@frondlet/core/documents';
import type {
  DocumentChanges,
  PullQuery,
  PullResponse,
  PushResponse,
  PushResult,
} from '@frondlet/core/sync';
import type {AxiosInstance} from 'axios';

const REQUIRE_SUCCESS = {validateStatus: (status: number) => status === 200};

export async function pushItems(
  client: AxiosInstance,
  items: readonly unknown[],
): Promise<PushResult[]> {
  const response = await client.post<PushResponse>(
    '/sync/push',
    {items},
    REQUIRE_SUCCESS,
  );
  return response.data.results;
}

/** Reduces each result to "ok" or to its reason. */
export function listOutcomes(results: readonly PushResult[]): string[] {
  return results.map(result => (result.status === 'ok' ? 'ok' : result.reason));
}

export async function pullPage(
  client: AxiosInstance,
  params: PullQuery = {},
): Promise<PullResponse> {
  const response = await client.get('/sync/pull', {params, ...REQUIRE_SUCCESS});
  return response.data;
}

/** Pulls until hasMore is false, and concatenates the pages. */
export async function pullAllPages(
  client: AxiosInstance,
  query: PullQuery = {},
): Promise<PullResponse> {
  let page = await pullPage(client, query);
  const pages = [page];
  while (page.hasMore) {
    page = await pullPage(client, {...query, since: page.nextSince});
    pages.push(page);
  }
  const changes = Object.fromEntries(
    COLLECTIONS.map(collection => [
      collection,
      pages.flatMap<unknown>(
        ({changes: pageChanges}) => pageChanges[collection],
      ),
    ]),
  ) as DocumentChanges;
  return {...page, changes};
}

export async function pullDocument<Name extends Collection>(
  client: AxiosInstance,
  collection: Name,
  docId: string,
): Promise<DocumentOf<Name> | undefined> {
  const {changes} = await pullAllPages(client, {collections: collection});
  return changes[collection].find(document => document.id === docId);
}
