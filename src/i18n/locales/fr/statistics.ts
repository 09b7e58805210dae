import type {Translation} from '../en';

export const statistics: Translation['statistics'] = {
  empty: 'Rien à compter pour le moment',
  emptyHint:
    'Ajoutez vos plantes pour voir combien sont louées et lesquelles le sont le plus souvent.',
  labelledValue: '{{label}}\u00a0: {{value}}',
  views: {plants: 'Plantes', species: 'Espèces', months: 'Mois'},
  frequency: {
    title: 'Fréquence de location',
    sortByCount: 'Locations',
    row_one: '{{name}}, {{description}}\u00a0: {{count, number}} location',
    row_other: '{{name}}, {{description}}\u00a0: {{count, number}} locations',
    plants: {
      definition: 'Le nombre de locations de chaque plante.',
      sortByName: 'Code',
    },
    species: {
      definition: 'Le total des locations de toutes les plantes d’une espèce.',
      sortByName: 'Nom',
    },
  },
  months: {
    period: '{{first}} – {{last}}',
    upToToday: 'à ce jour',
    earlier: 'Mois précédents',
    later: 'Mois suivants',
    empty: 'Aucune location sur ces mois',
    emptyHint:
      'Le taux d’utilisation et les revenus apparaissent dès qu’une plante est louée.',
  },
  utilisation: {
    title: 'Taux d’utilisation',
    definition:
      'La part des jours où vos plantes étaient louées, sur les jours où vous les aviez. Une plante compte de son achat ou de son ajout jusqu’à son retrait.',
    noStock: 'Aucune plante',
  },
  income: {
    title: 'Revenus de location',
    definition:
      'Le tarif journalier de chaque location multiplié par ses jours dans le mois, facturés ou non. Le premier jour et le jour du retour comptent tous les deux.',
  },
};
