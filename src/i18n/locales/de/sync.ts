import type {Translation} from '../en';

export const sync: Translation['sync'] = {
  title: 'Abgleich',
  syncNow: 'Jetzt abgleichen',
  lastSync: 'Letzter Abgleich: {{time}}',
  neverSynced: 'Dieses Gerät hat noch keinen Abgleich abgeschlossen.',
  offline:
    'Sie sind offline. Arbeiten Sie weiter: Alles wird auf diesem Gerät gespeichert und gesendet, sobald Sie wieder online sind.',
  runFailed: 'Der letzte Abgleich wurde nicht beendet',
  storageFailed:
    'Der Gerätespeicher ist voll oder nicht lesbar. Schaffen Sie Platz. Hilft das nicht, melden Sie sich ab und wieder an; nicht gesendete Arbeit bleibt erhalten.',
  problemsHeading: 'Bitte prüfen',
  pendingHeading: 'Noch zu senden',
  draftKept: 'Entwurf und Unterschrift aufbewahrt',
  dismiss: 'Verstanden',
  empty: {
    title: 'Nichts steht aus',
    hint: 'Alles, was Sie gespeichert haben, ist auf dem Server.',
  },
  status: {
    waiting: 'Wartet',
    failed: 'Fehler',
    conflict: 'Konflikt',
  },
  pending: {
    saved: 'Auf diesem Gerät gespeichert',
    location: 'Wartet auf den GPS-Standort',
    attempts_one: 'Ein Versuch, wird wiederholt',
    attempts_other: '{{count, number}} Versuche, wird wiederholt',
    images_one: 'Datensatz gesendet, noch {{count, number}} Bild hochzuladen',
    images_other:
      'Datensatz gesendet, noch {{count, number}} Bilder hochzuladen',
  },
  problem: {
    failed: 'Der Server hat diese Änderung abgelehnt. {{reason}}',
    waiting:
      'Das hängt von einem Datensatz ab, den der Server noch nicht hat. Es wird gesendet, sobald dieser eintrifft.',
    uploadFailed_one:
      'Der Datensatz ist auf dem Server, aber {{count, number}} Bild konnte nicht hochgeladen werden. {{reason}}',
    uploadFailed_other:
      'Der Datensatz ist auf dem Server, aber {{count, number}} Bilder konnten nicht hochgeladen werden. {{reason}}',
    missingFile: 'Die Datei ist nicht mehr auf diesem Gerät.',
    plant_already_rented:
      'Pflanze bereits von einem anderen Benutzer vermietet. Dessen Übergabe gilt. Ihre bleibt mit Unterschrift im Protokoll.',
    plant_not_available:
      'Die Pflanze war nicht verfügbar. Ihre Übergabe bleibt mit Unterschrift im Protokoll.',
    rental_already_returned:
      'Jemand aus Ihrem Team hat diese Rückgabe zuerst erfasst, und diese gilt. Ihre bleibt mit Unterschrift im Protokoll.',
    duplicate_plant_code:
      'Eine andere Pflanze hat schon diesen Code, daher wurde er nicht vergeben. Ihre übrigen Änderungen wurden gespeichert.',
    in_use: 'Das wurde nicht gelöscht, weil andere Datensätze es verwenden.',
    stale_write:
      'Jemand hat das nach Ihnen geändert, und diese Version gilt. Ihre bleibt im Protokoll.',
  },
  duplicateCode: {
    title: 'Code {{code}} ändern',
    reason: 'Jemand aus Ihrem Team hat {{code}} zuerst angelegt',
    hint: 'Geben Sie Ihrer Pflanze einen eigenen Code',
  },
  discard: {
    action: 'Verwerfen',
    title: 'Endgültig verwerfen?',
    confirm: 'Ja, verwerfen',
    change:
      'Die Änderung gibt es nur auf diesem Gerät. Sie lässt sich nicht wiederherstellen.',
    signedRecord:
      'Diesen Datensatz und die Unterschrift des Kunden gibt es nur auf diesem Gerät. Sie lassen sich nicht wiederherstellen.',
    images:
      'Der Datensatz bleibt, ohne die Bilder, die nicht hochgeladen werden konnten.',
  },
  conflict: {
    title: 'Konflikt lösen',
    explanation:
      'Nichts ist verloren. Die Übergabe bleibt mit Fotos und Unterschrift als Entwurf erhalten und wird nicht abgerechnet, bis Sie entscheiden.',
    draftHeading: 'Der Entwurf',
    otherHeading: 'Die zuerst erfasste Vermietung',
    openRental: 'Vermietung öffnen',
    customer: 'Kunde',
    dates: 'Zeitraum',
    lender: 'Betreuer',
    signed: 'Unterzeichner',
    resolutionHeading: 'Lösung',
    question: 'Was soll mit dem Entwurf geschehen?',
    action: {
      assignPlant: 'Andere Pflanze nehmen',
      acceptDates: 'Diese Pflanze behalten',
      cancel: 'Stornieren',
    },
    hint: {
      assignPlant:
        'Wählen Sie die Pflanze, die der Kunde tatsächlich erhalten hat. Fotos und Unterschrift gehen auf sie über.',
      acceptDates:
        'Der Kunde hat diese Pflanze erhalten. Geben Sie einen Zeitraum ein, der sich mit keiner anderen Vermietung überschneidet. Ist eine noch offen, erfassen Sie zuerst deren Rückgabe.',
      cancel:
        'Dem Kunden wird nichts berechnet. Fotos und Unterschrift bleiben gespeichert.',
    },
    submit: {
      assignPlant: 'Pflanze zuordnen',
      acceptDates: 'Vermietung übernehmen',
      cancel: 'Vermietung stornieren',
    },
    plantId: 'Pflanze',
    startDate: 'Mietbeginn',
    plannedReturnDate: 'Geplante Rückgabe',
    returnDate: 'Rückgabedatum',
    note: 'Notiz',
    needsConnection: 'Dafür ist eine Verbindung nötig.',
    notPermitted:
      'Das kann nur lösen, wer die Übergabe gemacht hat oder Administrator ist.',
    cancelDialog: {
      title: 'Diese Vermietung stornieren?',
      confirm: 'Ja, stornieren',
      keep: 'Behalten',
    },
    refusal: {
      overlap:
        'Diese Pflanze war vom {{startDate}} bis zum {{returnDate}} anderweitig vermietet.',
      stillRented:
        'Diese Pflanze ist seit dem {{startDate}} anderweitig vermietet.',
      invalidDates: 'Die Rückgabe darf nicht vor dem Mietbeginn liegen.',
      unavailable: 'Diese Pflanze ist vermietet, in Pflege oder aussortiert.',
    },
    resolved: 'Konflikt gelöst',
    outcome: {
      draft: 'Die Vermietung ist ein Entwurf.',
      active: 'Die Vermietung ist aktiv.',
      returned: 'Die Vermietung ist als beendet erfasst.',
      cancelled: 'Die Vermietung ist storniert.',
    },
  },
  badge: {
    label: 'Abgleich: {{status}}',
    pending_one: '{{count, number}} zu senden',
    pending_other: '{{count, number}} zu senden',
    attention_one: '{{count, number}} zu prüfen',
    attention_other: '{{count, number}} zu prüfen',
    offline: 'Offline',
    failed: 'Nicht aktuell',
    loading: 'Abgleich…',
    synced: 'Aktuell',
  },
  firstSync: {
    plants: 'Pflanzen und Kunden werden geladen',
    rentals: 'Vermietungen werden geladen',
    history: 'Letzte Pflegeeinträge werden geladen',
    received: 'Datensätze bisher: {{total}}',
    paused: 'Pausiert. Der Download wird an dieser Stelle fortgesetzt.',
  },
  alert: {
    rejectedRentals_one:
      'Ihre Vermietung von {{code}} bleibt mit Fotos und Unterschrift als Entwurf erhalten.',
    rejectedRentals_other:
      '{{count, number}} Ihrer Vermietungen bleiben mit Fotos und Unterschriften als Entwürfe erhalten.',
    notApplied: 'Nicht übernommen: {{action}}',
    failed: 'Der Server hat es abgelehnt. Es ist noch auf diesem Gerät.',
    review: 'Prüfen',
    later: 'Später',
  },
  plan: {
    title: 'Gehen Sie bald online',
    message_one:
      'Frondlet braucht innerhalb eines Tages eine Verbindung, um das Abo Ihrer Organisation zu prüfen.',
    message_other:
      'Frondlet braucht innerhalb von {{count, number}} Tagen eine Verbindung, um das Abo Ihrer Organisation zu prüfen.',
  },
  kind: {
    savePlant: 'Pflanze',
    retirePlant: 'Aussortierte Pflanze',
    deletePlant: 'Gelöschte Pflanze',
    saveSpecies: 'Art',
    deleteSpecies: 'Gelöschte Art',
    saveCustomer: 'Kunde',
    deleteCustomer: 'Gelöschter Kunde',
    saveRentalDraft: 'Vermietungsentwurf',
    cancelRental: 'Stornierter Entwurf',
    rentOut: 'Übergabe',
    returnRental: 'Rückgabe',
    extendRental: 'Geänderte Vermietung',
    replacePlant: 'Tausch',
    recordCare: 'Pflege',
    logCondition: 'Zustandsprüfung',
    deleteEntries: 'Gelöschter Eintrag',
    requestDeletion: 'Löschantrag',
  },
};
