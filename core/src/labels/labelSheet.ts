export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export const MAX_LABEL_COUNT = 3_000;

/** A grid of labels, centred on the page, whose rows touch. Lengths are millimetres. */
interface LabelSheetLayout {
  productName: string;
  pageWidthMm: number;
  pageHeightMm: number;
  columnCount: number;
  rowCount: number;
  labelWidthMm: number;
  labelHeightMm: number;
  columnGapMm: number;
}

export const LABEL_SHEET_LAYOUTS: Record<PaperSize, LabelSheetLayout> = {
  a4: {
    productName: 'Avery L7160',
    pageWidthMm: 210,
    pageHeightMm: 297,
    columnCount: 3,
    rowCount: 7,
    labelWidthMm: 63.5,
    labelHeightMm: 38.1,
    columnGapMm: 2.54,
  },
  letter: {
    productName: 'Avery 5162',
    pageWidthMm: 215.9,
    pageHeightMm: 279.4,
    columnCount: 2,
    rowCount: 7,
    labelWidthMm: 101.6,
    labelHeightMm: 33.867,
    columnGapMm: 4.763,
  },
};

export function countLabelsPerSheet(paperSize: PaperSize): number {
  const {columnCount, rowCount} = LABEL_SHEET_LAYOUTS[paperSize];
  return columnCount * rowCount;
}

/** Returns the top left corner of the label at `labelIndex`, counted row by row across pages. */
export function getLabelOrigin(
  paperSize: PaperSize,
  labelIndex: number,
): {leftMm: number; topMm: number} {
  const layout = LABEL_SHEET_LAYOUTS[paperSize];
  const {columnCount, rowCount, labelHeightMm, columnGapMm} = layout;
  const columnPitchMm = layout.labelWidthMm + columnGapMm;
  const columnIndex = labelIndex % columnCount;
  const rowIndex = Math.floor(labelIndex / columnCount) % rowCount;
  return {
    leftMm:
      (layout.pageWidthMm + columnGapMm) / 2 +
      (columnIndex - columnCount / 2) * columnPitchMm,
    topMm: layout.pageHeightMm / 2 + (rowIndex - rowCount / 2) * labelHeightMm,
  };
}
