import * as z from 'zod';

export const MAX_YEAR_OFFSET = 100;

export const monthlyStatisticsQuerySchema = z.strictObject({
  /** 0 selects the 12 months that end with the current one, 1 the 12 before them. */
  yearOffset: z.coerce.number().int().min(0).max(MAX_YEAR_OFFSET).default(0),
});

const monthFiguresSchema = z.object({
  fromDate: z.iso.date(),
  /** The last day of the month, or today in the current month. */
  toDate: z.iso.date(),
  /** The days of all active and returned rentals within fromDate..toDate. */
  rentalDayCount: z.int(),
  /** The days that all plants were in stock within fromDate..toDate. */
  stockDayCount: z.int(),
  /** The sum of dailyRate over the rental days. */
  income: z.string(),
});
export type MonthFigures = z.output<typeof monthFiguresSchema>;

export const monthlyStatisticsSchema = z.object({
  /** Oldest first. */
  months: z.array(monthFiguresSchema),
  hasEarlierRentals: z.boolean(),
});
export type MonthlyStatistics = z.output<typeof monthlyStatisticsSchema>;
