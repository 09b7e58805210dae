import type {Translation} from '../en';

export const organisation: Translation['organisation'] = {
  sections: {
    company: 'Unternehmen',
    region: 'Region',
    rentals: 'Vermietungen',
    schedule: 'Pflege und Abrechnung',
  },
  name: 'Name',
  address: 'Adresse',
  addressHint: 'Steht auf Belegen und Aufstellungen.',
  timeZone: 'Zeitzone',
  timeZoneHint: 'Bestimmt, wann ein Miettag endet.',
  currency: 'Währung',
  currencyHint:
    'Eine Änderung rechnet keine Preise oder Beträge um. Mit der ersten Aufstellung steht sie fest.',
  language: 'Sprache für E-Mails und PDFs',
  rentalTerms: 'Mietbedingungen',
  rentalTermsHint:
    'Kunden sehen sie vor dem Unterschreiben. Unterschriebene Belege behalten die damaligen Bedingungen.',
  careIntervalDays: 'Tage zwischen Pflegebesuchen',
  careIntervalDaysHint: 'Für Arten ohne eigenes Intervall.',
  billingStartDate: 'Abrechnen ab',
  billingStartDateHint: 'Frühere Miettage gelten als schon abgerechnet.',
  saved: 'Einstellungen gespeichert',
};
