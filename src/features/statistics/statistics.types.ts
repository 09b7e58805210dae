import type {CalendarDate} from '@frondlet/core/dates';
import type {Plant, Species} from '@frondlet/core/documents';
import type {SortState} from '../../shared/components';

export type StatisticsView = 'plants' | 'species' | 'months';

export type FrequencySort = SortState<'rentalCount' | 'name'>;

export interface SpeciesFrequency extends Pick<Species, 'id' | 'commonName'> {
  plantCount: number;
  rentalCount: number;
}

export type FrequencyItem = Plant | SpeciesFrequency;

export interface MonthPoint {
  date: CalendarDate;
  value: number;
  valueText: string;
}
