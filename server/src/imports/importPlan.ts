import {randomUUID} from 'node:crypto';
import {setImmediate} from 'node:timers/promises';
import {
  createCustomerIdentity,
  type ImportCollection,
  type ImportRow,
  type ImportValues,
  type SkippedRowReason,
} from '@frondlet/core/imports';
import {normalizeName, normalizePlantCode} from '@frondlet/core/text';
import type {Database} from '../database/database.types';
import {
  listStoredIdentities,
  listStoredSpecies,
  type SpeciesName,
} from './imports.repository';
import type {SpreadsheetTexts} from './importTexts';

/** Bounds the time for which planning blocks the event loop. */
const ROWS_PER_TURN = 5_000;

const DUPLICATE_RULES: Record<
  ImportCollection,
  {reason: SkippedRowReason; createIdentity: (values: ImportValues) => string}
> = {
  plants: {
    reason: 'duplicate_plant_code',
    createIdentity: ({code = ''}) => normalizePlantCode(code),
  },
  customers: {
    reason: 'duplicate_customer',
    createIdentity: createCustomerIdentity,
  },
  species: {
    reason: 'duplicate_species',
    createIdentity: ({commonName = ''}) => normalizeName(commonName),
  },
};

export interface ImportPlan {
  rows: ImportRow[];
  /** The id for each `fieldValues.species` of the created rows. */
  speciesIdsByName: Map<string, string>;
  newSpecies: SpeciesName[];
}

/** A common name takes precedence; a botanical name counts when only one species has it. */
function indexSpecies(storedSpecies: SpeciesName[]): Map<string, SpeciesName> {
  const botanicalMatches = new Map<string, SpeciesName | undefined>();
  for (const species of storedSpecies) {
    const name = normalizeName(species.botanicalName ?? '');
    botanicalMatches.set(
      name,
      botanicalMatches.has(name) ? undefined : species,
    );
  }
  const speciesByName = new Map<string, SpeciesName>();
  botanicalMatches.forEach(
    (species, name) => species && speciesByName.set(name, species),
  );
  storedSpecies.forEach(species =>
    speciesByName.set(normalizeName(species.commonName), species),
  );
  return speciesByName;
}

/** Marks the duplicates among `rows`, in place, and resolves their species. */
export async function planImport(
  database: Database,
  orgId: string,
  collection: ImportCollection,
  rows: ImportRow[],
  texts: SpreadsheetTexts,
): Promise<ImportPlan> {
  const {reason, createIdentity} = DUPLICATE_RULES[collection];
  const storedIdentities = new Set(
    (await listStoredIdentities(database, orgId, collection)).map(
      createIdentity,
    ),
  );
  const speciesByName = indexSpecies(
    collection === 'plants' ? await listStoredSpecies(database, orgId) : [],
  );
  const rowNumbersByIdentity = new Map<string, number>();
  const plan: ImportPlan = {rows, speciesIdsByName: new Map(), newSpecies: []};

  function resolveSpeciesName(name: string, isCreated: boolean): string {
    let species = speciesByName.get(normalizeName(name));
    if (!species && isCreated) {
      species = {id: randomUUID(), commonName: name};
      speciesByName.set(normalizeName(name), species);
      plan.newSpecies.push(species);
    }
    if (species) {
      plan.speciesIdsByName.set(species.commonName, species.id);
    }
    return species?.commonName ?? name;
  }

  for (const [index, row] of rows.entries()) {
    if (index % ROWS_PER_TURN === 0) {
      await setImmediate();
    }
    if (row.status === 'invalid') {
      continue;
    }
    const {fieldValues} = row;
    const identity = createIdentity(fieldValues);
    const firstRowNumber = rowNumbersByIdentity.get(identity);
    if (firstRowNumber || storedIdentities.has(identity)) {
      row.status = 'skipped';
      row.reason = reason;
      row.reasonText = firstRowNumber
        ? texts.fileDuplicate[collection](firstRowNumber)
        : texts.storedDuplicate[collection];
    } else {
      rowNumbersByIdentity.set(identity, row.rowNumber);
    }
    fieldValues.species &&= resolveSpeciesName(
      fieldValues.species,
      row.status === 'created',
    );
  }
  return plan;
}
