import type {Translation} from '../en';

export const statistics: Translation['statistics'] = {
  empty: 'Noch nichts zu zählen',
  emptyHint:
    'Legen Sie Ihre Pflanzen an, um zu sehen, wie viele vermietet sind und welche am häufigsten.',
  labelledValue: '{{label}}: {{value}}',
  views: {plants: 'Pflanzen', species: 'Arten', months: 'Monate'},
  frequency: {
    title: 'Miethäufigkeit',
    sortByCount: 'Häufigkeit',
    row_one: '{{name}}, {{description}}: {{count, number}} Vermietung',
    row_other: '{{name}}, {{description}}: {{count, number}} Vermietungen',
    plants: {
      definition: 'Wie oft jede Pflanze vermietet wurde.',
      sortByName: 'Code',
    },
    species: {
      definition: 'Die Vermietungen aller Pflanzen einer Art zusammen.',
      sortByName: 'Name',
    },
  },
  months: {
    period: '{{first}} – {{last}}',
    upToToday: 'bis heute',
    earlier: 'Frühere Monate',
    later: 'Spätere Monate',
    empty: 'Keine Vermietungen in diesen Monaten',
    emptyHint:
      'Auslastung und Einnahmen erscheinen, sobald eine Pflanze vermietet ist.',
  },
  utilisation: {
    title: 'Auslastung',
    definition:
      'Der Anteil der Miettage an den Tagen, an denen Ihre Pflanzen im Bestand waren. Eine Pflanze zählt vom Kauf oder Anlegen bis zum Aussortieren.',
    noStock: 'Keine Pflanzen',
  },
  income: {
    title: 'Mieteinnahmen',
    definition:
      'Der Tagespreis jeder Vermietung mal ihre Tage im Monat, ob abgerechnet oder nicht. Der erste Tag und der Rückgabetag zählen beide.',
  },
};
