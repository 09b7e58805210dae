import type {Translation} from '../en';

export const overview: Translation['overview'] = {
  empty: 'Beginnen Sie mit Ihren Pflanzen',
  emptyHint:
    'Sobald sie angelegt sind, zeigt diese Seite, was vermietet ist, was zurückkommt und wo etwas zu tun ist.',
  today: 'Heute',
  attention: 'Zu erledigen',
  overdue: {
    title: 'Überfällig',
    empty: 'Keine Vermietung ist überfällig.',
    delay_one: 'Seit {{count, number}} Tag',
    delay_other: 'Seit {{count, number}} Tagen',
  },
  dueThisWeek: {
    title: 'Diese Woche fällig',
    empty: 'Bis Sonntag steht keine Rückgabe an.',
  },
  poorCondition: {
    title: 'Schlecht oder tot',
    empty:
      'Keine Pflanze im Bestand wurde zuletzt als schlecht oder tot bewertet.',
  },
  customers: {
    title: 'Kunden mit den meisten Pflanzen',
    showAll: 'Vermietete Pflanzen nach Kunde',
    empty: 'Derzeit steht keine Pflanze bei einem Kunden.',
  },
  activity: 'Letzte Aktivitäten',
  activityPeriod: 'Letzte {{dayCount}} Tage',
  handovers: {title: 'Übergeben', empty: 'Es wurde keine Pflanze übergeben.'},
  returns: {title: 'Abgeholt', empty: 'Es wurde keine Pflanze abgeholt.'},
  care: {title: 'Gepflegt', empty: 'Es wurde keine Pflege erfasst.'},
};
