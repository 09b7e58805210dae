import {randomUUID} from 'node:crypto';
import {
  addCalendarDays,
  getDateInTimeZone,
  type CalendarDate,
} from '@frondlet/core/dates';
import type {Organisation, User} from '@frondlet/core/documents';
import {hashPassword} from '../../server/src/auth/passwordHashing';
import type {Database} from '../../server/src/database/database.types';
import {runDocumentTransaction} from '../../server/src/documents';
import {insertOrganisation} from '../../server/src/organisations/organisations.service';
import {insertUser} from '../../server/src/users/users.service';
import {HISTORY_DAY_COUNT, type DatasetSizeName} from './dataset.types';
import {generateDataset} from './generateDataset';
import {DEPOT_LOCATION} from './sites';
import {storeBatches, storeBatchesInBulk} from './storeBatches';
import {storeImages, type DatasetTarget} from './storeImages';

export const DEFAULT_SEED = 3;

const ORGANISATION_FIELDS = {
  name: 'Avonleaf Plant Hire',
  timeZone: 'Europe/London',
  currency: 'GBP',
  address: DEPOT_LOCATION.address,
  rentalTerms:
    'Plants and pots remain our property. Care visits are included in the daily rate. Please do not water or move the plants. Loss or damage is charged at replacement cost.',
};

const USERS = [
  {localPart: 'admin', displayName: 'Hannah Brooks', role: 'admin'},
  {localPart: 'staff', displayName: 'Marcus Okafor', role: 'staff'},
  {localPart: 'priya', displayName: 'Priya Raman', role: 'staff'},
  {localPart: 'tomasz', displayName: 'Tomasz Zieliński', role: 'staff'},
  {localPart: 'elena', displayName: 'Elena Ferreira', role: 'staff'},
] as const;

export interface LoadOptions {
  size: DatasetSizeName;
  /** The logins are admin@ and staff@ this domain. */
  emailDomain: string;
  password: string;
  orgId?: string;
  seed?: number;
  today?: CalendarDate;
  /** Defaults to true. False gives each record its own images, which suits only `small`. */
  sharesImages?: boolean;
  /** Selects storeBatchesInBulk. Defaults to true above `small`. */
  isBulkLoad?: boolean;
}

export interface LoadedDataset {
  organisation: Organisation;
  /** The admin, then the staff. */
  users: User[];
}

/** Returns the `today` with which `user` was loaded. */
export function getLoadDate({createdAt}: User): CalendarDate {
  return addCalendarDays(createdAt.slice(0, 10), HISTORY_DAY_COUNT);
}

async function createAccounts(
  database: Database,
  {orgId = randomUUID(), emailDomain, password}: LoadOptions,
  today: CalendarDate,
): Promise<LoadedDataset> {
  const passwordHash = await hashPassword(password);
  const firstDate = addCalendarDays(today, -HISTORY_DAY_COUNT);
  return runDocumentTransaction(
    database,
    orgId,
    async transaction => {
      const organisation = await insertOrganisation(
        transaction,
        ORGANISATION_FIELDS,
      );
      const users: User[] = [];
      for (const {localPart, ...fields} of USERS) {
        const email = `${localPart}@${emailDomain}`;
        users.push(
          await insertUser(transaction, {...fields, email}, passwordHash),
        );
      }
      return {organisation, users};
    },
    {currentTime: `${firstDate}T07:00:00.000Z`},
  );
}

/** Creates an organisation with a year of history. Each day's serverUpdatedAt lies on that day. */
export async function loadDataset(
  target: DatasetTarget,
  options: LoadOptions,
): Promise<LoadedDataset> {
  const {
    size,
    seed = DEFAULT_SEED,
    today = getDateInTimeZone(Date.now(), ORGANISATION_FIELDS.timeZone),
    sharesImages = true,
    isBulkLoad = size !== 'small',
  } = options;
  const {organisation, users} = await createAccounts(
    target.database,
    options,
    today,
  );
  const userIds = users.map(user => user.id);
  const batches = generateDataset({
    size,
    seed,
    today,
    organisation,
    userIds,
    sharesImages,
  });
  const storeDocuments = isBulkLoad ? storeBatchesInBulk : storeBatches;
  const images = await storeDocuments(
    target.database,
    organisation.id,
    batches,
  );
  await storeImages(
    target,
    {orgId: organisation.id, userId: userIds[0]!},
    images,
  );
  return {organisation, users};
}
