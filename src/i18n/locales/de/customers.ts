import type {Translation} from '../en';

export const customers: Translation['customers'] = {
  add: 'Kunde anlegen',
  edit: 'Kunde bearbeiten',
  picker: {label: 'Kunde', addNamed: 'Kunde „{{name}}“ anlegen'},
  list: {
    search: 'Kunden suchen',
    count_one: '{{count, number}} Kunde',
    count_other: '{{count, number}} Kunden',
    activeRentalCount_one: '{{count, number}} aktiv',
    activeRentalCount_other: '{{count, number}} aktiv',
    empty: 'Noch keine Kunden',
    emptyHint: 'Legen Sie sie hier oder beim Vermieten einer Pflanze an.',
  },
  detail: {
    call: 'Anrufen',
    writeMail: 'E-Mail schreiben',
    noApp: 'Auf diesem Gerät gibt es dafür keine App.',
    noContact: 'Noch keine Kontaktdaten. Ergänzen Sie sie über „Bearbeiten“.',
    plants: 'Aktuelle Pflanzen · {{total, number}}',
    noPlants: 'Dieser Kunde hat derzeit keine Ihrer Pflanzen.',
    extend: 'Verlängern',
    rentals: 'Vermietungen · {{total, number}}',
    noRentals:
      'Noch keine Vermietungen. Beginnen Sie die erste mit „Vermieten“.',
    sort: {startDate: 'Mietbeginn', returnDate: 'Rückgabe'},
    erasureDescription: 'Personendaten dieses Kunden löschen',
    erased:
      'Die Personendaten dieses Kunden wurden gelöscht. Zeiträume und Beträge seiner Vermietungen bleiben erhalten.',
  },
  deletion: {
    label: 'Kunde löschen',
    blocked: 'Ein Kunde mit Vermietungen lässt sich nicht löschen.',
    title: '{{name}} löschen?',
    message: 'Der Kunde wird für alle in Ihrer Organisation entfernt.',
    done: '{{name}} wurde gelöscht',
  },
  fields: {
    name: 'Name',
    contact: 'Kontakt',
    email: 'E-Mail-Adresse',
    billingAddress: 'Rechnungsadresse',
  },
  form: {
    duplicate:
      'Ein anderer Kunde hat schon diesen Namen und diese Rechnungsadresse.',
    contactHint: 'Ansprechperson und Telefonnummer.',
    emailHint: 'Für Belege und Aufstellungen.',
  },
};
