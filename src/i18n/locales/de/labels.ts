import type {Translation} from '../en';

export const labels: Translation['labels'] = {
  print_one: 'Etikett drucken',
  print_other: 'Etiketten drucken',
  title_one: '{{count, number}} QR-Etikett drucken',
  title_other: '{{count, number}} QR-Etiketten drucken',
  paper: 'Papier',
  paperSize: {a4: 'A4', letter: 'US Letter'},
  paperHint:
    '{{labelCount}} Etiketten pro Bogen, wie bei {{productName}}. Drucken Sie in Originalgröße.',
  skipCount: 'Etiketten überspringen',
  skipCountHint: 'Für einen angebrochenen Bogen.',
  createPdf: 'PDF erstellen',
  limitExceeded:
    'Ein PDF fasst bis zu {{limit, number}} Etiketten. Grenzen Sie die Liste mit der Suche oder einem Filter ein.',
};
