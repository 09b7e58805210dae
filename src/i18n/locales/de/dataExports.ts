import type {Translation} from '../en';

export const dataExports: Translation['dataExports'] = {
  title: 'Export',
  tableDescription:
    'Die Datei enthält alle Zeilen, die zu Ihrer Suche und Ihren Filtern passen, in der Reihenfolge der Tabelle.',
  records: 'Was möchten Sie exportieren?',
  contents: {
    plants: 'Code, Art, Status und aktueller Kunde',
    rentals: 'Zeiträume, Preise, Beträge und Unterzeichner',
    careEntries: 'Was wann, wo und von wem gemacht wurde',
    conditionEntries: 'Bewertungen von Pflanze und Topf mit Notizen',
    customers: 'Kontakte und Rechnungsadressen',
    species: 'Namen, Pflegehinweise und Standardpreise',
  },
  scope:
    'Die Datei umfasst den gesamten Verlauf. Zeiten gelten in der Zeitzone {{timeZone}}.',
  format: 'Dateityp',
  formats: {csv: 'CSV', xlsx: 'Excel'},
  formatHints: {
    csv: 'Reiner Text, den Buchhaltungssoftware und jede Tabellenkalkulation lesen kann.',
    xlsx: 'Am besten für Excel: Datumswerte, Beträge und Codes wie 007 behalten ihre Form.',
  },
  submit: {csv: 'CSV-Datei exportieren', xlsx: 'Excel-Datei exportieren'},
  preparing: 'Datei wird erstellt…',
  created: '{{fileName}} ist fertig',
  offline:
    'Der Export braucht eine Verbindung, weil die Datei die Arbeit aller enthält.',
  unsent_one:
    '{{count, number}} Änderung auf diesem Gerät ist noch nicht abgeglichen und fehlt vielleicht in der Datei.',
  unsent_other:
    '{{count, number}} Änderungen auf diesem Gerät sind noch nicht abgeglichen und fehlen vielleicht in der Datei.',
};
