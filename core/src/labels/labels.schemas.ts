import * as z from 'zod';
import {countLabelsPerSheet, PAPER_SIZES} from './labelSheet';

export const labelOptionsSchema = z
  .object({
    paperSize: z.enum(PAPER_SIZES).default('a4'),
    /** The labels that are already used on the first sheet. */
    skipCount: z.int().min(0).default(0),
  })
  .check(({value: {paperSize, skipCount}, issues}) => {
    const maximum = countLabelsPerSheet(paperSize) - 1;
    if (skipCount > maximum) {
      issues.push({
        code: 'too_big',
        origin: 'number',
        maximum,
        inclusive: true,
        input: skipCount,
        path: ['skipCount'],
      });
    }
  });
export type LabelOptions = z.output<typeof labelOptionsSchema>;
