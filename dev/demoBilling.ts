import {getDefaultPeriodEndDate} from '@frondlet/core/billing';
import {addCalendarDays, type CalendarDate} from '@frondlet/core/dates';
import {convertToHundredths, convertToMoney} from '@frondlet/core/money';
import {sql} from 'kysely';
import {correctRental} from '../server/src/billing/corrections.service';
import {executeRun} from '../server/src/billing/runs.service';
import {voidStatement} from '../server/src/billing/statements.service';
import type {Database} from '../server/src/database/database.types';
import {runDocumentTransaction} from '../server/src/documents';
import {updateOrganisation} from '../server/src/organisations/organisations.service';
import {getLoadDate, type LoadedDataset} from './dataset';

const BILLED_MONTH_COUNT = 6;
const DISCOUNT_FACTOR = 0.8;
const LATE_START_DAY_COUNT = 2;

/** Lists the ends of the months before last month, oldest first. */
function listBilledMonthEnds(today: CalendarDate): CalendarDate[] {
  const monthEnds = [getDefaultPeriodEndDate(today)];
  while (monthEnds.length <= BILLED_MONTH_COUNT) {
    monthEnds.unshift(getDefaultPeriodEndDate(monthEnds[0]!));
  }
  return monthEnds.slice(0, -1);
}

/** Gives the next run one adjustment and one credit. */
async function correctBilledRentals(
  database: Database,
  {organisation: {id: orgId, timeZone}, users: [admin]}: LoadedDataset,
  billingStartDate: CalendarDate,
): Promise<void> {
  const auth = {orgId, timeZone, userId: admin!.id};
  const [discountedRental, delayedRental] = await database
    .selectFrom('rentals')
    .select(['id', 'startDate', 'dailyRate'])
    .where(({and}) => and({orgId, state: 'active'}))
    .where('startDate', '>=', billingStartDate)
    .where(sql`planned_return_date - start_date`, '>=', LATE_START_DAY_COUNT)
    .orderBy('startDate')
    .orderBy('id')
    .execute();
  await correctRental(database, auth, discountedRental!.id, {
    dailyRate: convertToMoney(
      Math.round(
        convertToHundredths(discountedRental!.dailyRate!) * DISCOUNT_FACTOR,
      ),
    ),
    reason: 'The agreed long-term discount was missed at delivery',
  });
  await correctRental(database, auth, delayedRental!.id, {
    startDate: addCalendarDays(delayedRental!.startDate!, LATE_START_DAY_COUNT),
    reason: 'Delivered two days before the agreed start',
  });
}

/** Bills the months before last month, which stays to be billed. One user's device has not synced since. */
export async function seedDemoBilling(
  database: Database,
  dataset: LoadedDataset,
): Promise<void> {
  const {organisation, users} = dataset;
  const auth = {orgId: organisation.id, userId: users[0]!.id};
  const today = getLoadDate(users[0]!);
  const monthEnds = listBilledMonthEnds(today);
  const billingStartDate = addCalendarDays(
    getDefaultPeriodEndDate(monthEnds[0]!),
    1,
  );
  await updateOrganisation(database, auth, {billingStartDate});

  for (const periodEndDate of monthEnds) {
    const issueDate = addCalendarDays(periodEndDate, 2);
    const {statements} = await executeRun(
      database,
      auth,
      {periodEndDate},
      {currentTime: `${issueDate}T09:30:00.000Z`},
    );
    if (periodEndDate === monthEnds.at(-2)) {
      await voidStatement(
        database,
        auth,
        statements.at(-1)!.id!,
        'The customer asked for both months on one statement',
        {currentTime: `${issueDate}T14:10:00.000Z`},
      );
    }
  }
  await correctBilledRentals(database, dataset, billingStartDate);

  for (const user of users) {
    const lastSyncDate = addCalendarDays(
      user === users.at(-1) ? getDefaultPeriodEndDate(today) : today,
      -1,
    );
    await runDocumentTransaction(database, organisation.id, transaction =>
      transaction.writeDocument('users', {
        ...user,
        lastSignInAt: `${lastSyncDate}T07:30:00.000Z`,
      }),
    );
    await database
      .updateTable('accounts')
      .set({lastSyncAt: `${lastSyncDate}T16:45:00.000Z`})
      .where('userId', '=', user.id)
      .execute();
  }
}
