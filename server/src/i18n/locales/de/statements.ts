import type {ServerTexts} from '../en';

export const statements: ServerTexts['statements'] = {
  title: statementNumber => `Aufstellung ${statementNumber}`,
  voidedTitle: statementNumber => `Aufstellung ${statementNumber} (storniert)`,
  voidedNotice: date =>
    `Diese Aufstellung wurde am ${date} storniert und ist gegenstandslos.`,
  erased: 'Auf Antrag gelöscht',
  total: 'Summe',
  creditTotal: 'Summe zu Ihren Gunsten',
  footnote:
    'Diese Aufstellung ist keine Rechnung; Steuern wurden nicht hinzugerechnet. Der erste und der letzte Tag jedes Zeitraums zählen mit.',
  status: {issued: 'Erstellt', voided: 'Storniert'},
  lineType: {charge: 'Miete', credit: 'Gutschrift', adjustment: 'Anpassung'},
  lineDescription: {
    charge: 'Pflanzenmiete',
    credit: 'Gutschrift für bereits abgerechnete Tage',
    adjustment: 'Anpassung des Tagespreises',
  },
  exportTitle: 'Aufstellungen',
  columns: {
    statementNumber: 'Aufstellungsnummer',
    issueDate: 'Erstellt am',
    periodEndDate: 'Abgerechnet bis',
    customerName: 'Kunde',
    billingAddress: 'Rechnungsadresse',
    customerEmail: 'E-Mail',
    description: 'Beschreibung',
    quantity: 'Menge',
    unitPrice: 'Einzelpreis',
    amount: 'Betrag',
    currency: 'Währung',
    lineType: 'Positionstyp',
    fromDate: 'Von',
    toDate: 'Bis',
    plantCode: 'Pflanze',
    status: 'Status',
    dayCount: 'Tage',
    dailyPrice: 'Pro Tag',
  },
  mail: {
    subject: (statementNumber, organisationName) =>
      `Aufstellung ${statementNumber} von ${organisationName}`,
    introduction: (periodEndDate, totalAmount) =>
      `Im Anhang finden Sie die Aufstellung Ihrer Pflanzenmiete bis zum ${periodEndDate}. Die Summe beträgt ${totalAmount}. Dies ist keine Rechnung.`,
  },
};
