import type {Translation} from '../en';

export const privacy: Translation['privacy'] = {
  add: 'Antrag anlegen',
  note: 'Notiz',
  subjectType: {customer: 'Kunde', user: 'Benutzer'},
  removedSubject: {customer: 'Gelöschter Kunde', user: 'Gelöschter Benutzer'},
  state: {open: 'Offen', completed: 'Gelöscht', rejected: 'Abgelehnt'},
  empty: {
    title: 'Keine Löschanträge',
    hint: 'Hier erscheinen Anträge Ihrer Benutzer. Legen Sie einen an, wenn ein Kunde die Löschung seiner Daten verlangt.',
  },
  form: {
    introduction:
      'Ein Administrator prüft jeden Antrag. Bis dahin wird nichts gelöscht.',
    subjectType: 'Wessen Daten?',
    submit: 'Antrag senden',
    openRequest: 'Antrag öffnen',
    existingRequest: {
      open: 'Die Löschung wurde am {{time}} beantragt und wartet auf Prüfung.',
      completed: 'Diese Daten wurden am {{time}} gelöscht.',
      rejected: 'Ein früherer Antrag wurde am {{time}} abgelehnt.',
    },
  },
  detail: {
    title: 'Löschantrag',
    name: 'Name',
    address: 'Adresse',
    requestedBy: 'Beantragt von',
    requestedAt: 'Beantragt am',
    resolvedAt: 'Abgeschlossen am',
    unsent:
      'Der Antrag ist auf diesem Gerät gespeichert. Nach dem Abgleich können Sie ihn prüfen.',
    completed:
      'Die Personendaten wurden vom Server gelöscht. Jedes Gerät entfernt seine Kopie beim nächsten Abgleich.',
  },
  scope: {
    erased: 'Was gelöscht wird',
    kept: 'Was bleibt',
    customer: {
      identity: 'Name, Kontaktdaten und Rechnungsadresse',
      records:
        'Adressen, Standorte, Notizen, Unterschriften und Fotos seiner Vermietungen und Pflegebesuche',
      kept: 'Vermietungen und Aufstellungen ohne Namen, mit Nummern, Zeiträumen und Beträgen',
    },
    user: {
      identity: 'Name und E-Mail-Adresse',
      records:
        'Passwort und Anmeldezeiten. Das Konto wird endgültig geschlossen.',
      kept: 'Vermietungen, Pflege- und Zustandseinträge, ohne den Namen der erfassenden Person',
    },
    rentalCount_one: 'Adressen und Standorte von {{count, number}} Vermietung',
    rentalCount_other:
      'Adressen und Standorte von {{count, number}} Vermietungen',
    entryCount_one:
      'Notiz und Standort von {{count, number}} Pflege- oder Zustandseintrag',
    entryCount_other:
      'Notizen und Standorte von {{count, number}} Pflege- und Zustandseinträgen',
    signatureCount_one:
      '{{count, number}} Unterschrift mit dem Namen des Unterzeichners',
    signatureCount_other:
      '{{count, number}} Unterschriften mit den Namen der Unterzeichner',
    photoCount_one: '{{count, number}} Foto',
    photoCount_other: '{{count, number}} Fotos',
    copies:
      'Kopien im Protokoll, in nicht gesendeten E-Mails und auf abgeglichenen Geräten',
    otherNotes:
      'Alles, was in anderen Datensätzen steht, etwa in den Notizen einer Pflanze',
  },
  blocked: {
    title: 'Diese Daten lassen sich noch nicht löschen',
    activeRentals_one:
      'Der Kunde hat noch {{count, number}} Pflanze. Holen Sie sie zuerst ab.',
    activeRentals_other:
      'Der Kunde hat noch {{count, number}} Pflanzen. Holen Sie sie zuerst ab.',
    openCustomer: 'Kunden öffnen',
    lastAdmin:
      'Das ist Ihr einziger aktiver Administrator. Machen Sie zuerst jemand anderen zum Admin.',
    openUsers: 'Benutzer öffnen',
  },
  complete: {
    label: 'Daten löschen',
    title: 'Die Daten von {{name}} löschen?',
    message: 'Das lässt sich nicht rückgängig machen.',
    success: 'Personendaten gelöscht',
  },
  reject: {
    label: 'Ablehnen',
    title: 'Diesen Antrag ablehnen?',
    message: 'Der Antrag wird geschlossen, und nichts wird gelöscht.',
    success: 'Antrag abgelehnt',
  },
};
