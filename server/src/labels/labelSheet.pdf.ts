import {
  countLabelsPerSheet,
  encodeLabelPayload,
  getLabelOrigin,
  LABEL_SHEET_LAYOUTS,
  type LabelOptions,
} from '@frondlet/core/labels';
import type {Column, Content, ContentCanvas} from 'pdfmake/interfaces';
import {encodeQR} from 'qr';
import {collapseWhitespace} from '../pdf/pdfContent';
import {createPdfBytes} from '../pdf/pdfDocument';

const POINTS_PER_MM = 72 / 25.4;
const MODULE_SIZE_PT = POINTS_PER_MM;
// A version 2 symbol has 25 modules a side, and its quiet zone 4 on each side.
const QR_OPTIONS = {version: 2, ecc: 'medium', border: 4} as const;
const QR_SIZE_PT = 33 * MODULE_SIZE_PT;
const TEXT_MARGIN_PT = 2.5 * POINTS_PER_MM;
const MAX_CODE_FONT_SIZE = 16;
const MIN_CODE_FONT_SIZE = 8;
const WIDE_GLYPH_WIDTH_EM = 0.7;

export interface PlantLabel {
  id: string;
  code: string;
  speciesName: string;
}

export interface LabelSheet extends LabelOptions {
  title: string;
  organisationName: string;
  labels: PlantLabel[];
}

/** One filled path with a rectangle per horizontal run; separate shapes would show seams. */
function createQrCode(plantId: string): ContentCanvas {
  const rows = encodeQR(encodeLabelPayload(plantId), 'raw', QR_OPTIONS);
  const scale = (moduleCount: number): string =>
    (moduleCount * MODULE_SIZE_PT).toFixed(2);
  const subpaths = rows.flatMap((row, y) =>
    Array.from(
      row.map(Number).join('').matchAll(/1+/g),
      ({index: x, 0: run}) =>
        `M${scale(x)} ${scale(y)}H${scale(x + run.length)}V${scale(y + 1)}H${scale(x)}Z`,
    ),
  );
  // @types/pdfmake lacks the path vector.
  return {
    canvas: [{type: 'path', d: subpaths.join(''), color: 'black'}],
  } as unknown as ContentCanvas;
}

function createLabel(
  {paperSize, organisationName}: LabelSheet,
  {id, code, speciesName}: PlantLabel,
  labelIndex: number,
): Content[] {
  const {labelWidthMm, labelHeightMm} = LABEL_SHEET_LAYOUTS[paperSize];
  const {leftMm, topMm} = getLabelOrigin(paperSize, labelIndex);
  const x = leftMm * POINTS_PER_MM;
  const y = (topMm + labelHeightMm / 2) * POINTS_PER_MM - QR_SIZE_PT / 2;
  const width = labelWidthMm * POINTS_PER_MM - QR_SIZE_PT - TEXT_MARGIN_PT;
  const fittingFontSize = width / (code.length * WIDE_GLYPH_WIDTH_EM);
  const startsPage =
    labelIndex > 0 && labelIndex % countLabelsPerSheet(paperSize) === 0;
  // pdfmake omits the lines that start below maxHeight.
  const lines = [
    {
      text: collapseWhitespace(code),
      bold: true,
      fontSize: Math.max(
        MIN_CODE_FONT_SIZE,
        Math.min(MAX_CODE_FONT_SIZE, Math.floor(fittingFontSize)),
      ),
    },
    {text: collapseWhitespace(speciesName), maxHeight: 25},
    {
      text: collapseWhitespace(organisationName),
      style: 'hint',
      fontSize: 6.5,
      marginTop: 4,
      maxHeight: 10,
    },
  ];
  return [
    {
      ...createQrCode(id),
      absolutePosition: {x, y},
      pageBreak: startsPage ? 'before' : undefined,
    },
    {
      absolutePosition: {x: x + QR_SIZE_PT, y: y + 7},
      lineHeight: 0.88,
      columns: [{width, stack: lines} as Column],
    },
  ];
}

export default function renderLabelSheet(
  sheet: LabelSheet,
): Promise<Uint8Array> {
  const {pageWidthMm, pageHeightMm} = LABEL_SHEET_LAYOUTS[sheet.paperSize];
  return createPdfBytes({
    info: {title: sheet.title},
    pageSize: {
      width: pageWidthMm * POINTS_PER_MM,
      height: pageHeightMm * POINTS_PER_MM,
    },
    pageMargins: 0,
    content: sheet.labels.flatMap((label, index) =>
      createLabel(sheet, label, sheet.skipCount + index),
    ),
  });
}
