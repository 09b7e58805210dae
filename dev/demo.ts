import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {createOrganisation} from '../server/src/organisations/organisations.service';
import {StartupError} from '../server/src/StartupError';
import {createUser} from '../server/src/users/users.service';
import {
  DEFAULT_SEED,
  generateDataset,
  getLoadDate,
  loadDataset,
  storeImages,
  type DatasetTarget,
} from './dataset';
import {seedDemoAuditLog} from './demoAuditLog';
import {seedDemoBilling} from './demoBilling';
import {seedDemoConflicts} from './demoConflicts';

const DEMO_ORG_ID = 'de300000-0000-4000-a000-000000000001';
const EMPTY_ORG_ID = 'de300000-0000-4000-a000-000000000002';
const EMPTY_ADMIN_EMAIL = 'empty@example.com';
const DEMO_DATASET = {
  size: 'small',
  seed: DEFAULT_SEED,
  sharesImages: Boolean(process.env.DEMO_SHARES_IMAGES),
} as const;

export const DEMO_PASSWORD = 'frondlet-demo';
export const DEMO_LOGINS = [
  {email: 'admin@example.com', description: 'Admin, with a year of history'},
  {email: 'staff@example.com', description: 'Staff, in the same organisation'},
  {email: EMPTY_ADMIN_EMAIL, description: 'Admin of an empty organisation'},
];

async function createDemoOrganisations(target: DatasetTarget): Promise<void> {
  const dataset = await loadDataset(target, {
    ...DEMO_DATASET,
    orgId: DEMO_ORG_ID,
    emailDomain: 'example.com',
    password: DEMO_PASSWORD,
  });
  await target.database
    .transaction()
    .execute(transaction => seedDemoAuditLog(transaction, DEMO_ORG_ID));
  await seedDemoBilling(target.database, dataset);
  await seedDemoConflicts(target.database, dataset);
  await createOrganisation(target.database, {
    id: EMPTY_ORG_ID,
    name: 'New Leaf Rentals',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency: 'EUR',
  });
  await createUser(target.database, {
    orgId: EMPTY_ORG_ID,
    displayName: 'Alex Morgan',
    email: EMPTY_ADMIN_EMAIL,
    role: 'admin',
    password: DEMO_PASSWORD,
  });
}

/** The database outlives the media directory when .dev/ is deleted or another clone seeded it. */
async function restoreDemoImages(target: DatasetTarget): Promise<void> {
  const {user, organisation} = await target.database
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'users.orgId')
    .select([
      'users.document as user',
      'organisations.document as organisation',
    ])
    .where('users.orgId', '=', DEMO_ORG_ID)
    .orderBy(({ref}) => ref('users.document', '->>').key('createdAt'))
    .executeTakeFirstOrThrow();
  const batches = generateDataset({
    ...DEMO_DATASET,
    today: getLoadDate(user),
    organisation,
    userIds: [user.id],
  });
  const erasedMedia = await target.database
    .selectFrom('media')
    .select('id')
    .where('erasedAt', 'is not', null)
    .execute();
  await storeImages(
    target,
    {orgId: DEMO_ORG_ID, userId: user.id},
    [...batches]
      .flatMap(batch => batch.images)
      .filter(image => !erasedMedia.some(({id}) => id === image.id)),
  );
}

/** Seeds an empty database, and refuses one that holds other data. */
export async function seedDemo(
  target: DatasetTarget,
  mediaDirectory: string,
): Promise<void> {
  const organisations = await target.database
    .selectFrom('organisations')
    .select('id')
    .execute();
  if (organisations.length === 0) {
    console.log('Creating the demo data and drawing its images…');
    await createDemoOrganisations(target);
  } else if (!organisations.some(({id}) => id === EMPTY_ORG_ID)) {
    throw new StartupError(
      'The database holds data other than the complete demo, so it gets no test logins. Set DATABASE_URL to a new database name.',
    );
  } else if (!existsSync(join(mediaDirectory, DEMO_ORG_ID))) {
    console.log('Drawing the missing demo images…');
    await restoreDemoImages(target);
  }
}
