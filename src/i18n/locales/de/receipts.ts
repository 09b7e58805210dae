import type {Translation} from '../en';

export const receipts: Translation['receipts'] = {
  download: 'PDF-Beleg',
  downloadSide: {
    out: 'PDF-Beleg der Übergabe',
    return: 'PDF-Beleg der Rückgabe',
  },
  mail: {
    open: 'Beleg senden',
    openSide: {
      out: 'Beleg senden: Übergabe',
      return: 'Beleg senden: Rückgabe',
    },
    title: 'Beleg per E-Mail senden',
  },
};
