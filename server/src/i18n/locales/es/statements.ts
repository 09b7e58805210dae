import type {ServerTexts} from '../en';

export const statements: ServerTexts['statements'] = {
  title: statementNumber => `Extracto ${statementNumber}`,
  voidedTitle: statementNumber => `Extracto ${statementNumber} (anulado)`,
  voidedNotice: date =>
    `Este extracto se anuló el ${date}. No lo tenga en cuenta.`,
  erased: 'Suprimido a petición',
  total: 'Total',
  creditTotal: 'Total a su favor',
  footnote:
    'Este extracto no es una factura y no se han añadido impuestos. Cuentan tanto el primer día de cada periodo como el último.',
  status: {issued: 'Emitido', voided: 'Anulado'},
  lineType: {charge: 'Cargo', credit: 'Abono', adjustment: 'Ajuste'},
  lineDescription: {
    charge: 'Alquiler de plantas',
    credit: 'Abono de días ya liquidados',
    adjustment: 'Ajuste de la tarifa diaria',
  },
  exportTitle: 'Extractos',
  columns: {
    statementNumber: 'Número de extracto',
    issueDate: 'Fecha del extracto',
    periodEndDate: 'Liquidado hasta',
    customerName: 'Cliente',
    billingAddress: 'Dirección de facturación',
    customerEmail: 'Correo',
    description: 'Concepto',
    quantity: 'Cantidad',
    unitPrice: 'Precio unitario',
    amount: 'Importe',
    currency: 'Moneda',
    lineType: 'Tipo de línea',
    fromDate: 'Desde',
    toDate: 'Hasta',
    plantCode: 'Planta',
    status: 'Situación',
    dayCount: 'Días',
    dailyPrice: 'Por día',
  },
  mail: {
    subject: (statementNumber, organisationName) =>
      `Extracto ${statementNumber} de ${organisationName}`,
    introduction: (periodEndDate, totalAmount) =>
      `Adjuntamos su extracto de alquiler de plantas hasta el ${periodEndDate}. El total es de ${totalAmount}. No es una factura.`,
  },
};
