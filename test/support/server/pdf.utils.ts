import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {getSkipReason} from '../optionalPrograms';

export const POPPLER_TEST_OPTIONS = {skip: getSkipReason('pdftotext')};

/** Returns each page's text in visual order, with every run of whitespace as one space. */
export function extractPdfPages(pdf: Buffer): string[] {
  return execFileSync('pdftotext', ['-layout', '-', '-'], {
    input: pdf,
    encoding: 'utf8',
  })
    .split('\f')
    .slice(0, -1)
    .map(page => page.replace(/\s+/g, ' ').trim());
}

export function extractPdfText(pdf: Buffer): string {
  return extractPdfPages(pdf).join(' ');
}

export function countPdfImages(pdf: Buffer): number {
  return pdf.toString('latin1').split('/Subtype /Image').length - 1;
}

/** Returns a PNG of one page. */
export function renderPdfPage(
  pdf: Buffer,
  pageNumber: number,
  dotsPerInch: number,
): Buffer {
  return execFileSync(
    'pdftoppm',
    ['-png', '-singlefile', '-f', `${pageNumber}`, '-r', `${dotsPerInch}`, '-'],
    {input: pdf},
  );
}

/** Writes SCREENSHOT_DIRECTORY/name.pdf, and nothing when that variable is unset. */
export function savePdf(pdf: Buffer, name: string): void {
  const directory = process.env.SCREENSHOT_DIRECTORY;
  if (directory) {
    writeFileSync(join(directory, `${name}.pdf`), pdf);
  }
}
