import type {ServerTexts} from '../en';

export const receipts: ServerTexts['receipts'] = {
  title: {
    out: 'Comprobante de entrega',
    return: 'Comprobante de devolución',
    replacement: 'Comprobante de sustitución',
  },
  customer: 'Cliente',
  address: 'Dirección',
  approximateAddress: locality => `Cerca de ${locality}`,
  erased: 'Suprimido a petición',
  section: {
    out: plantCount =>
      plantCount === 1
        ? '1 planta entregada'
        : `${plantCount} plantas entregadas`,
    return: plantCount =>
      plantCount === 1
        ? '1 planta devuelta'
        : `${plantCount} plantas devueltas`,
  },
  columns: {
    plant: 'Planta',
    condition: 'Estado',
    startDate: 'Desde',
    plannedReturnDate: 'Devolución prevista',
    returnDate: 'Devolución',
    dayCount: 'Días',
    dailyRate: 'Tarifa/día',
    amountDue: 'Importe',
  },
  plantRating: {good: 'Buena', fair: 'Regular', poor: 'Mala', dead: 'Muerta'},
  potRating: {
    intact: 'maceta intacta',
    damaged: 'maceta dañada',
    broken: 'maceta rota',
  },
  total: {
    out: 'Total por día',
    return: 'Total del periodo de alquiler',
  },
  photos: 'Fotos',
  awaitedPhotos: photoCount =>
    photoCount === 1
      ? 'Faltaba subir 1 foto cuando se generó esta copia.'
      : `Faltaba subir ${photoCount} fotos cuando se generó esta copia.`,
  omittedPhotos: photoCount =>
    photoCount === 1
      ? 'Hay 1 foto más en los registros del alquiler.'
      : `Hay ${photoCount} fotos más en los registros del alquiler.`,
  terms: 'Condiciones',
  signature: 'Firma',
  signatureHint:
    'Con su firma, el cliente confirmó que los datos anteriores son correctos. Este comprobante no es una factura.',
  mail: {
    subject: (title, organisationName) => `${title} de ${organisationName}`,
    introduction: (signerName, signedAt) =>
      `Adjuntamos el comprobante que ${signerName} firmó el ${signedAt}.`,
    replyHint: organisationName =>
      `Si ve algún error, responda a este correo para contactar con ${organisationName}.`,
  },
};
