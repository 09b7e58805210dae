import type {Translation} from '../en';

export const overview: Translation['overview'] = {
  empty: 'Commencez par vos plantes',
  emptyHint:
    'Une fois vos plantes ajoutées, cette page montre ce qui est loué, ce qui doit revenir et ce qui est à surveiller.',
  today: 'Aujourd’hui',
  attention: 'À surveiller',
  overdue: {
    title: 'En retard',
    empty: 'Aucune location n’est en retard.',
    delay_one: '{{count, number}} j de retard',
    delay_other: '{{count, number}} j de retard',
  },
  dueThisWeek: {
    title: 'Retours de la semaine',
    empty: 'Aucun retour prévu d’ici dimanche.',
  },
  poorCondition: {
    title: 'En mauvais état ou mortes',
    empty: 'Aucune plante du stock n’est signalée en mauvais état ou morte.',
  },
  customers: {
    title: 'Clients ayant le plus de plantes',
    showAll: 'Plantes louées par client',
    empty: 'Aucune plante n’est chez un client actuellement.',
  },
  activity: 'Activité récente',
  activityPeriod: '{{dayCount}} derniers jours',
  handovers: {title: 'Livraisons', empty: 'Aucune plante n’a été livrée.'},
  returns: {title: 'Reprises', empty: 'Aucune plante n’a été reprise.'},
  care: {title: 'Entretiens', empty: 'Aucun entretien n’a été enregistré.'},
};
