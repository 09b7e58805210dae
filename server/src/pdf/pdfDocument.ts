import pdfmake from 'pdfmake';
import type {TDocumentDefinitions} from 'pdfmake/interfaces';
import {PDF_COLORS, PDF_STYLES} from './pdfContent';

// The standard PDF fonts lack Polish, Greek and Cyrillic letters.
const FONT_PATHS = {
  normal:
    require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
  bold: require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
};

pdfmake.setFonts({NotoSans: FONT_PATHS});
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => Object.values(FONT_PATHS).includes(path));

/** For *.pdf.ts templates, which renderPdf runs in a worker thread. Images must be data URLs. */
export function createPdfBytes(
  definition: TDocumentDefinitions,
): Promise<Uint8Array> {
  return pdfmake
    .createPdf({
      defaultStyle: {font: 'NotoSans', fontSize: 9, color: PDF_COLORS.text},
      styles: PDF_STYLES,
      ...definition,
      info: {creator: 'Frondlet', ...definition.info},
    })
    .getBuffer();
}
