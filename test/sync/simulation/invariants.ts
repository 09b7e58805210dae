import {isDeepStrictEqual} from 'node:util';
import {RENTAL_SIDES} from '@frondlet/core/documents';
import {listMediaIds} from '@frondlet/core/erasure';
import type {
  DocumentChanges,
  PullResponse,
  PushResponse,
  PushResult,
} from '@frondlet/core/sync';
import type {AxiosAdapter} from 'axios';
import {expect} from 'expect';
import type {UserAction} from '../../../src/services/outbox/outbox.types';
import type {TestServer} from '../../support/server';

/** Records each response that breaks a guarantee on which the sync engine relies. */
export function monitorProtocol(
  adapter: AxiosAdapter,
  violations: string[],
): AxiosAdapter {
  const firstResults = new Map<string, PushResult>();
  return async config => {
    const response = await adapter(config).catch(error => {
      if (error.response?.status >= 500) {
        violations.push(`path=${config.url} answered ${error.response.data}`);
      }
      throw error;
    });
    if (config.url === '/sync/push') {
      const {results}: PushResponse = JSON.parse(response.data);
      for (const result of results) {
        if (!isDeepStrictEqual(firstResults.get(result.id) ?? result, result)) {
          violations.push(`itemId=${result.id} was applied twice`);
        }
        if (result.status === 'ok' || result.reason !== 'missing_reference') {
          firstResults.set(result.id, result);
        }
      }
    }
    if (config.url === '/sync/pull') {
      const {changes, nextSince}: PullResponse = JSON.parse(response.data);
      for (const {id, serverUpdatedAt = ''} of Object.values(changes).flat()) {
        if (serverUpdatedAt > nextSince) {
          violations.push(`docId=${id} is past nextSince=${nextSince}`);
        }
      }
    }
    return response;
  };
}

export function expectConsistentPlants({plants, rentals}: DocumentChanges) {
  for (const plant of plants) {
    const listRentalIds = (...states: string[]) =>
      rentals
        .filter(
          ({plantId, state}) => plantId === plant.id && states.includes(state),
        )
        .map(rental => rental.id);
    expect(listRentalIds('active')).toEqual(
      plant.status === 'rented' ? [plant.currentRentalId] : [],
    );
    expect(listRentalIds('active', 'returned')).toHaveLength(plant.rentalCount);
  }
}

/** Asserts that the server holds each entry, image and signature of `savedActions` once. */
export async function expectNothingLost(
  {pool}: TestServer,
  orgId: string,
  documents: DocumentChanges,
  savedActions: readonly UserAction[],
) {
  const selectValues = async (expression: string, table: string) => {
    const {rows} = await pool.query(
      `SELECT ${expression} AS value FROM ${table} WHERE org_id = $1`,
      [orgId],
    );
    return rows.map(row => row.value as string);
  };
  const mediaIds = await selectValues('id', 'media');
  const auditEvents = await selectValues('audit_events::text', 'audit_events');

  for (const change of savedActions.flatMap(action => action.changes)) {
    if (change.op === 'delete') {
      continue;
    }
    const stored = documents[change.collection].filter(
      document => document.id === change.docId,
    );
    expect(stored).toHaveLength(1);
    expect(mediaIds).toEqual(
      expect.arrayContaining(listMediaIds(change.fields)),
    );
    if (change.collection !== 'rentals') {
      continue;
    }
    // A signature that lost a conflict is in the audit log instead of the rental.
    const evidence =
      JSON.stringify(stored) +
      auditEvents.filter(event => event.includes(change.docId));
    for (const side of RENTAL_SIDES) {
      expect(evidence).toContain(
        change.fields[`${side}Signature`]?.imageId ?? change.docId,
      );
    }
  }
}
