import type {ReactNode} from 'react';
import type {Tone} from '../../../theme';
import type {SortState} from '../lists/SortField';
import type {Action} from '../ui/Button';

export interface TableColumn<Row> {
  key: string;
  title: string;
  /** The minimum width. The table scrolls sideways when these do not fit. */
  width: number;
  /** The column's share of the spare width; 1 by default. */
  flexGrow?: number;
  align?: 'right';
  isSortable?: boolean;
  /** Omitted when it does not fit beside the required columns. */
  isOptional?: boolean;
  /** A string is shown as text, and an absent value as a dash. The first column must hold no control. */
  renderCell: (row: Row) => ReactNode;
}

export type RowAction = Pick<Action, 'link' | 'onPress' | 'accessibilityLabel'>;

export interface TableSelection<Row> {
  selectedKeys: ReadonlySet<string>;
  getRowName: (row: Row) => string;
  onChange: (selectedKeys: ReadonlySet<string>) => void;
}

export interface DataTableProps<Row> {
  /** The accessible name. */
  label: string;
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  getRowKey: (row: Row) => string;
  /** Makes the whole row a link or button. */
  getRowAction?: (row: Row) => RowAction | undefined;
  getRowTone?: (row: Row) => Tone | undefined;
  sort?: SortState<string>;
  onSortChange?: (sort: SortState<string>) => void;
  selection?: TableSelection<Row>;
  /** Shows skeleton rows while `rows` is empty. */
  isLoading?: boolean;
  /** An EmptyState or ErrorState, shown while `rows` is empty. */
  placeholder?: ReactNode;
  /** Stays above the header; usually a TableBar. */
  bar?: ReactNode;
  /** A change scrolls to the first row. */
  scrollKey?: string;
}
