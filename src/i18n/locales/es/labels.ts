import type {Translation} from '../en';

export const labels: Translation['labels'] = {
  print_one: 'Imprimir etiqueta',
  print_other: 'Imprimir etiquetas',
  title_one: 'Imprimir {{count, number}} etiqueta QR',
  title_other: 'Imprimir {{count, number}} etiquetas QR',
  paper: 'Papel',
  paperSize: {a4: 'A4', letter: 'Carta (EE. UU.)'},
  paperHint:
    '{{labelCount}} etiquetas por hoja, como en {{productName}}. Imprima a tamaño real.',
  skipCount: 'Etiquetas que saltar',
  skipCountHint: 'Para una hoja ya empezada.',
  createPdf: 'Crear PDF',
  limitExceeded:
    'Un PDF admite hasta {{limit, number}} etiquetas. Reduzca la lista con una búsqueda o un filtro.',
};
