import {
  statementPageSchema,
  statementSchema,
  type Statement,
  type StatementFilter,
  type StatementPage,
  type StatementQuery,
} from '@frondlet/core/billing';
import type {Customer} from '@frondlet/core/documents';
import type {Money} from '@frondlet/core/money';
import {splitSearchTerms} from '@frondlet/core/reports';
import {createSearchKey, createSortKey} from '@frondlet/core/text';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../database/database.types';

const STATEMENTS_PER_BATCH = 50;
const STATEMENT_COLUMNS = statementSchema.keyof().options;
const SUMMARY_COLUMNS = statementPageSchema.shape.rows.element
  .keyof()
  .exclude(['mailState']).options;

export const ISSUED_TOTAL_AMOUNT =
  sql<Money>`coalesce(sum(total_amount) FILTER (WHERE status = 'issued'), 0.00)`.as(
    'totalAmount',
  );

type StatementSelection = SelectQueryBuilder<Tables, 'statements', object>;

type CustomerColumns = Pick<
  Tables['statements'],
  | 'customerId'
  | 'customerName'
  | 'customerEmail'
  | 'billingAddress'
  | 'sortKey'
  | 'searchKey'
>;

/** Returns every column that a statement copies from its customer. */
export function createCustomerColumns(customer: Customer): CustomerColumns {
  return {
    customerId: customer.id,
    customerName: customer.name,
    customerEmail: customer.email ?? null,
    billingAddress: customer.billingAddress ?? null,
    sortKey: createSortKey(customer.name),
    searchKey: createSearchKey(customer.name),
  };
}

function filterStatements(
  database: Database,
  orgId: string,
  {search = '', status, customerId, runId, fromDate, toDate}: StatementFilter,
): StatementSelection {
  return database
    .selectFrom('statements')
    .where(({and}) => and({orgId, status, customerId, runId}))
    .where('periodEndDate', '>=', fromDate ?? '-infinity')
    .where('periodEndDate', '<=', toDate ?? 'infinity')
    .where(({and}) =>
      and(
        splitSearchTerms(search).map(
          term =>
            sql<boolean>`(strpos(search_key, ${term}) > 0 OR statement_number::text = ${term})`,
        ),
      ),
    );
}

function sortStatements(
  selection: StatementSelection,
  {sort, order}: StatementFilter,
): StatementSelection {
  return selection
    .orderBy(sort === 'customerName' ? 'sortKey' : sort, order)
    .orderBy('statementNumber', order);
}

export async function selectStatementPage(
  database: Database,
  orgId: string,
  query: StatementQuery,
): Promise<StatementPage> {
  const selection = filterStatements(database, orgId, query);
  const [rows, totals] = await Promise.all([
    sortStatements(selection, query)
      .select(SUMMARY_COLUMNS)
      .select(({selectFrom}) =>
        selectFrom('mails')
          .select('state')
          .where('mails.orgId', '=', orgId)
          .whereRef('referenceId', '=', 'statements.id')
          .orderBy('createdAt', 'desc')
          .limit(1)
          .as('mailState'),
      )
      .limit(query.limit)
      .offset(query.offset)
      .execute(),
    selection
      .select([
        sql<number>`count(*)::integer`.as('totalCount'),
        ISSUED_TOTAL_AMOUNT,
      ])
      .executeTakeFirstOrThrow(),
  ]);
  return {rows, ...totals};
}

/** Holds no connection between batches, so that a slow download cannot exhaust the pool. */
export async function* readStatementBatches(
  database: Database,
  orgId: string,
  filter: StatementFilter,
): AsyncGenerator<Statement[]> {
  const selection = sortStatements(
    filterStatements(database, orgId, filter),
    filter,
  );
  const ids = (await selection.select('id').execute()).map(({id}) => id);
  while (ids.length > 0) {
    yield await selection
      .select(STATEMENT_COLUMNS)
      .where('id', 'in', ids.splice(0, STATEMENTS_PER_BATCH))
      .execute();
  }
}

export function selectStatement(
  database: Database,
  orgId: string,
  id: string,
): Promise<Statement | undefined> {
  return database
    .selectFrom('statements')
    .select(STATEMENT_COLUMNS)
    .where(({and}) => and({orgId, id}))
    .executeTakeFirst();
}

/** Returns 0 when no statement matches. */
export async function selectLastStatementNumber(
  database: Database,
  filter: {orgId: string} & Pick<StatementFilter, 'customerId' | 'status'>,
): Promise<number> {
  const {lastNumber} = await database
    .selectFrom('statements')
    .select(({fn}) => fn.max<number | null>('statementNumber').as('lastNumber'))
    .where(({and}) => and(filter))
    .executeTakeFirstOrThrow();
  return lastNumber ?? 0;
}
