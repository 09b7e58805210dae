import type {Translation} from '../en';

export const plants: Translation['plants'] = {
  add: 'Pflanze anlegen',
  edit: 'Pflanze bearbeiten',
  morePhotos: 'Weitere Fotos',
  details: 'Details',
  fields: {
    code: 'Code',
    speciesName: 'Art',
    status: 'Status',
    potDescription: 'Topfbeschreibung',
    purchaseDate: 'Kaufdatum',
    notes: 'Notizen',
    customer: 'Kunde',
    placement: 'Stellplatz',
    plannedReturnDate: 'Fällig am',
    rentalCount: 'Vermietungen',
    condition: 'Letzter Zustand',
  },
  list: {
    search: 'Suchen',
    removeFilter: 'Filter entfernen: {{label}}',
    empty: 'Noch keine Pflanzen – legen Sie die erste an',
    emptyHint: 'Ein Code und eine Art genügen.',
    import: 'Aus einer Tabelle importieren',
  },
  form: {
    codePlaceholder: 'z. B. P-001',
    potPlaceholder: 'z. B. Keramik, weiß, 40 cm',
  },
  actions: {
    rentOut: 'Vermieten',
    collect: 'Abholen',
    recordCare: 'Pflege erfassen',
    logCondition: 'Zustand erfassen',
    replace: 'Tauschen',
  },
  condition: {plant: 'Pflanze: {{rating}}', pot: 'Topf: {{rating}}'},
  history: {
    title: 'Verlauf',
    filters: {
      all: 'Alle',
      rentals: 'Vermietungen',
      careEntries: 'Pflege',
      conditionEntries: 'Zustand',
    },
    empty: {
      all: 'Hier erscheinen Vermietungen, Pflege und Zustandsprüfungen dieser Pflanze.',
      rentals: 'Diese Pflanze wurde noch nicht vermietet.',
      careEntries: 'Für diese Pflanze wurde keine Pflege erfasst.',
      conditionEntries: 'Der Zustand dieser Pflanze wurde noch nicht geprüft.',
    },
    rental: 'Vermietung',
    rentedTo: 'Vermietet an {{name}}',
    collectedFrom: 'Abgeholt bei {{name}}',
    amountDue: 'Fälliger Betrag: {{amount}}',
    conditionCheck: 'Zustandsprüfung',
  },
  rename: {
    title: 'Diese Pflanze braucht einen neuen Code',
    message:
      'Eine andere Pflanze hatte schon den Code {{requestedCode}}, daher wurde diese als {{code}} gespeichert.',
    action: 'Code ändern',
  },
  retirement: {
    label: 'Aussortieren',
    description: 'Aus dem Mietbestand nehmen',
    blocked: 'Holen Sie sie zuerst beim Kunden ab.',
    title: '{{code}} aussortieren?',
    message:
      'Sie kann dann nicht mehr vermietet werden. Der Verlauf bleibt erhalten.',
    done: '{{code}} wurde aussortiert',
  },
  deletion: {
    label: 'Pflanze löschen',
    description: 'Für eine versehentlich angelegte Pflanze',
    title: '{{name}} löschen?',
    message: 'Die Pflanze wird für alle in Ihrer Organisation entfernt.',
    done: '{{name}} wurde gelöscht',
  },
};
