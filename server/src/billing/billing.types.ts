import type {
  BillableRental,
  BilledDays,
  LineTotals,
  Statement,
  StatementLine,
  StatementStatus,
} from '@frondlet/core/billing';
import type {CalendarDate} from '@frondlet/core/dates';
import type {Customer, Organisation} from '@frondlet/core/documents';
import type {GeneratedAlways, JSONColumnType} from 'kysely';

export interface BilledRental extends BilledDays {
  rentalId: string;
}

export interface BillingCustomer {
  document: Customer;
  billedThroughDate: CalendarDate | null;
}

export interface UnsettledRental extends BillableRental {
  customerId: string;
  plantCode: string;
  plantSortKey: string;
  speciesName: string;
  billedDays: BilledDays | null;
}

export interface PlannedStatement {
  customer: BillingCustomer;
  lines: StatementLine[];
  linesJson: string;
  totals: LineTotals;
  /** The rentals that have lines, before and after the statement. */
  previousBilledRentals: BilledRental[];
  billedRentals: BilledRental[];
}

export interface RunPlan {
  organisation: Organisation;
  periodEndDate: CalendarDate;
  /** In the order of the customers' names. */
  statements: PlannedStatement[];
  skippedCustomerCount: number;
  checksum: string;
}

interface StatementsTable extends Omit<Statement, 'lines' | 'status'> {
  orgId: string;
  status: GeneratedAlways<StatementStatus>;
  /** The keys of customerName. */
  sortKey: string;
  searchKey: string;
  lines: JSONColumnType<StatementLine[]>;
  /** What voiding the statement restores. */
  previousBilledRentals: JSONColumnType<BilledRental[]>;
}

declare module '../database/database.types' {
  interface Tables {
    statements: StatementsTable;
  }
}
