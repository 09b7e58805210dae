import type {Translation} from '../en';

export const care: Translation['care'] = {
  title: 'Pflege',
  fields: {plantRating: 'Pflanze', potRating: 'Topf', note: 'Notiz'},
  notes: {title: 'Pflege von {{name}}', expand: 'Alles anzeigen'},
  form: {
    title: 'Pflege erfassen',
    careTypes: 'Was haben Sie gemacht?',
    saved_one: 'Pflege erfasst',
    saved_other: 'Pflege für {{count, number}} Pflanzen erfasst',
    errors: {
      careTypes: 'Wählen Sie, was Sie gemacht haben, etwa Gießen.',
      targets: 'Wählen Sie mindestens eine Pflanze aus.',
      photoIds:
        'Mit den Fotos des Besuchs hat {{code}} mehr als {{limit}}. Entfernen Sie einige.',
      note: 'Mit der Notiz des Besuchs ist die Notiz für {{code}} länger als {{limit, number}} Zeichen. Kürzen Sie eine davon.',
    },
  },
  inCare: {
    set: 'In Pflege nehmen',
    setHint:
      'Sie kann erst wieder vermietet werden, wenn ein späterer Eintrag sie freigibt.',
    question: 'Diese Pflanze ist in Pflege',
    keep: 'In Pflege lassen',
    clear: 'Freigeben',
    retired: {
      title: '{{code}} wieder in den Bestand nehmen?',
      message:
        'Diese Pflanze ist aussortiert. Sobald sie in Pflege ist, kann ein späterer Eintrag sie wieder freigeben.',
    },
  },
  condition: {
    title: 'Zustand erfassen',
    saved: 'Zustand erfasst',
    errors: {
      plantRating: 'Wählen Sie den Zustand der Pflanze.',
      potRating: 'Wählen Sie den Zustand des Topfs.',
    },
  },
  visit: {
    title: 'Pflegebesuch',
    chooseCustomer: 'Kunden auswählen',
    attachments: 'Notiz, Fotos und Adresse',
    careNotes: 'Pflegehinweise',
    severalVisits:
      'Ein Besuch umfasst bis zu {{limit}} Pflanzen. Speichern Sie diesen und öffnen Sie den Kunden für die übrigen erneut.',
    scan: 'Scannen',
    search: 'Code, Art oder Stellplatz',
    selection_one: '{{selectedCount}} von {{count, number}} ausgewählt',
    selection_other: '{{selectedCount}} von {{count, number}} ausgewählt',
    selectAll: 'Alle wählen',
    clearAll: 'Alle abwählen',
    noAddress: 'Ohne Adresse',
    collected: 'Inzwischen abgeholt',
    due: 'Fällig',
    doneToday: 'Erledigt',
    openDetails: 'Bewertung, Notiz und Fotos für {{code}}',
    removeRating: 'Bewertung entfernen',
    alreadySelected: '{{code}} ist schon ausgewählt.',
    notHere: '{{code}} ist nicht an diesen Kunden vermietet.',
    save_one: 'Für {{count, number}} Pflanze speichern',
    save_other: 'Für {{count, number}} Pflanzen speichern',
    omitted: {
      title: 'Ihre Angaben weglassen?',
      message_one:
        '{{code}} ist nicht ausgewählt, daher werden Bewertung, Notiz und Fotos nicht gespeichert.',
      message_other:
        '{{count, number}} Pflanzen mit Bewertung, Notiz oder Fotos sind nicht ausgewählt, darunter {{code}}. Für sie wird nichts gespeichert.',
      confirm: 'So speichern',
    },
    empty: {
      title: 'Dieser Kunde hat derzeit keine Pflanzen',
      hint: 'Ein Besuch umfasst die Pflanzen, die er gemietet hat.',
    },
  },
  due: {
    title: 'Fällig',
    search: 'Kunde oder Adresse suchen',
    count_one: 'Besuch bei {{count, number}} Kunden fällig',
    count_other: 'Besuch bei {{count, number}} Kunden fällig',
    none: 'Heute ist kein Besuch fällig',
    provisional:
      'Frühere Besuche werden noch geladen, Termine können sich ändern',
    plants_one: '{{count, number}} Pflanze fällig',
    plants_other:
      '{{duePlantCount, number}} von {{count, number}} Pflanzen fällig',
    addresses_one: '{{count, number}} Adresse',
    addresses_other: '{{count, number}} Adressen',
    today: 'Heute',
    late_one: 'Seit {{count, number}} Tag',
    late_other: 'Seit {{count, number}} Tagen',
    upcoming_one: 'Morgen',
    upcoming_other: 'In {{count, number}} Tagen',
    unfinished: 'Begonnen',
    empty: {
      title: 'Noch keine Besuche zu planen',
      hint: 'Kunden erscheinen hier mit ihrem nächsten Pflegetermin, sobald sie Pflanzen haben.',
    },
  },
  entries: {
    title: 'Einträge',
    search: 'Code, Art oder Notiz',
    count_one: '{{count, number}} Eintrag',
    count_other: '{{count, number}} Einträge',
    firstCount_one: '{{count, number}} erster Eintrag',
    firstCount_other: 'Die ersten {{count, number}} Einträge',
    recentCount_one: '{{count, number}} aktueller Eintrag',
    recentCount_other: '{{count, number}} aktuelle Einträge',
    fromDate: 'Von',
    toDate: 'Bis',
    sort: {
      capturedAt: 'Datum',
      type: 'Maßnahme',
      speciesName: 'Art',
      userName: 'Benutzer',
    },
    loadMore: 'Weitere Einträge laden',
    loadOlder: 'Ältere Einträge laden',
    empty: {
      title: 'Noch keine Pflege erfasst',
      hint: 'Öffnen Sie eine Pflanze und wählen Sie „Pflege erfassen“ oder beginnen Sie einen Besuch unter „Fällig“.',
      action: 'Zu den Pflanzen',
    },
  },
  entry: {
    title: {careEntries: 'Pflegeeintrag', conditionEntries: 'Zustandseintrag'},
    conditionCheck: {
      out: 'Zustand bei Übergabe',
      return: 'Zustand bei Rückgabe',
      other: 'Zustandsprüfung',
    },
    time: 'Zeitpunkt',
    author: 'Erfasst von',
    rental: 'Vermietung vom {{date}}',
    visit: 'Teil eines Besuchs',
    visitScope: 'Umfasst',
    visitCare: 'Pflege',
  },
  deletion: {
    title: 'Versehentlich erfasst?',
    entry: {
      action: 'Eintrag löschen',
      description:
        'Einträge lassen sich nicht bearbeiten. Löschen Sie ihn und erfassen Sie ihn neu.',
      title: 'Diesen Eintrag löschen?',
      done: 'Eintrag gelöscht',
    },
    visit: {
      action: 'Ganzen Besuch löschen',
      description: 'Entfernt alle Einträge, die mit diesem gespeichert wurden.',
      title: 'Den ganzen Besuch löschen?',
      done: 'Besuch gelöscht',
    },
    message_one:
      'Er wird für alle aus dem Verlauf der Pflanze entfernt. Der Status der Pflanze bleibt unverändert.',
    message_other:
      'Die {{count, number}} Einträge werden für alle aus dem Verlauf der Pflanzen entfernt.',
    documentsRental:
      'Dieser Eintrag belegt eine unterschriebene Vermietung und lässt sich nicht löschen.',
    needsConnection: 'Ein so alter Besuch lässt sich nur online löschen.',
  },
};
