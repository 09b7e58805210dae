import type {Translation} from '../en';

export const receipts: Translation['receipts'] = {
  download: 'Bon en PDF',
  downloadSide: {
    out: 'Bon en PDF de la livraison',
    return: 'Bon en PDF du retour',
  },
  mail: {
    open: 'Envoyer le bon',
    openSide: {
      out: 'Envoyer le bon de livraison',
      return: 'Envoyer le bon de retour',
    },
    title: 'Envoyer le bon par e-mail',
  },
};
