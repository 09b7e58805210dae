import type {Translation} from '../en';

export const labels: Translation['labels'] = {
  print_one: 'Imprimer l’étiquette',
  print_other: 'Étiquettes',
  title_one: 'Imprimer {{count, number}} étiquette QR',
  title_other: 'Imprimer {{count, number}} étiquettes QR',
  paper: 'Papier',
  paperSize: {a4: 'A4', letter: 'Lettre US'},
  paperHint:
    '{{labelCount}} étiquettes par planche, comme sur {{productName}}. Imprimez en taille réelle.',
  skipCount: 'Étiquettes à sauter',
  skipCountHint: 'Pour une planche déjà entamée.',
  createPdf: 'Créer le PDF',
  limitExceeded:
    'Un PDF contient au plus {{limit, number}} étiquettes. Réduisez la liste avec une recherche ou un filtre.',
};
