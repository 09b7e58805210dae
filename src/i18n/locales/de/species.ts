import type {Translation} from '../en';

export const species: Translation['species'] = {
  add: 'Art anlegen',
  picker: {label: 'Art', addNamed: 'Art „{{name}}“ anlegen'},
  showPlants: 'Pflanzen dieser Art',
  list: {
    search: 'Arten suchen',
    count_one: '{{count, number}} Art',
    count_other: '{{count, number}} Arten',
    empty: 'Noch keine Arten',
    emptyHint:
      'Eine Art enthält Namen, Pflegehinweise und Preis für alle ihre Pflanzen.',
  },
  deletion: {
    label: 'Art löschen',
    blocked: 'Eine Art mit Pflanzen lässt sich nicht löschen.',
    title: '{{name}} löschen?',
    message: 'Die Art wird für alle in Ihrer Organisation entfernt.',
    done: '{{name}} wurde gelöscht',
  },
  merge: {
    label: 'Mit anderer Art zusammenführen',
    hint: 'Für Duplikate: Die Pflanzen wechseln zur Art, die Sie behalten.',
    offline: 'Das Zusammenführen braucht eine Verbindung.',
    pickerTitle: 'Welche Art soll bleiben?',
    title: '{{source}} mit {{target}} zusammenführen?',
    message_one:
      '{{count, number}} Pflanze wechselt zu {{target}}, samt allen Angaben, die bei {{target}} fehlen. {{source}} wird gelöscht. Das lässt sich nicht rückgängig machen.',
    message_other:
      '{{count, number}} Pflanzen wechseln zu {{target}}, samt allen Angaben, die bei {{target}} fehlen. {{source}} wird gelöscht. Das lässt sich nicht rückgängig machen.',
    confirm: 'Zusammenführen',
    done: '{{source}} wurde mit {{target}} zusammengeführt',
  },
  fields: {
    commonName: 'Name',
    botanicalName: 'Botanischer Name',
    careNotes: 'Pflegehinweise',
    defaultDailyRate: 'Standard-Tagespreis',
    careIntervalDays: 'Pflegeintervall',
  },
  form: {
    duplicateName: 'Eine andere Art hat schon diesen Namen.',
    careNotesHint: 'Mitarbeiter sehen sie beim Erfassen der Pflege.',
    defaultDailyRateHint: 'Wird beim Vermieten einer Pflanze vorbelegt.',
    careIntervalHint_one: 'Ohne Angabe ist die Pflege täglich fällig.',
    careIntervalHint_other:
      'Ohne Angabe ist die Pflege alle {{count, number}} Tage fällig.',
    days: 'Tage',
  },
};
