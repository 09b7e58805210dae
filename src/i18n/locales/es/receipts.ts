import type {Translation} from '../en';

export const receipts: Translation['receipts'] = {
  download: 'PDF',
  downloadSide: {
    out: 'PDF del comprobante de entrega',
    return: 'PDF del comprobante de devolución',
  },
  mail: {
    open: 'Enviar',
    openSide: {
      out: 'Enviar el comprobante de entrega',
      return: 'Enviar el comprobante de devolución',
    },
    title: 'Enviar el comprobante',
  },
};
