import type {Translation} from '../en';

export const species: Translation['species'] = {
  add: 'Ajouter une espèce',
  picker: {
    label: 'Espèce',
    addNamed: 'Ajouter l’espèce «\u00a0{{name}}\u00a0»',
  },
  showPlants: 'Plantes de cette espèce',
  list: {
    search: 'Rechercher une espèce',
    count_one: '{{count, number}} espèce',
    count_other: '{{count, number}} espèces',
    empty: 'Aucune espèce',
    emptyHint:
      'Une espèce regroupe le nom, les conseils d’entretien et le tarif communs à ses plantes.',
  },
  deletion: {
    label: 'Supprimer l’espèce',
    blocked: 'Une espèce qui a des plantes ne peut pas être supprimée.',
    title: 'Supprimer {{name}}\u00a0?',
    message: 'L’espèce est supprimée pour toute votre organisation.',
    done: 'Espèce {{name}} supprimée',
  },
  merge: {
    label: 'Fusionner avec une autre espèce',
    hint: 'Pour un doublon\u00a0: ses plantes passent à l’espèce conservée.',
    offline: 'La fusion nécessite une connexion.',
    pickerTitle: 'Espèce à conserver',
    title: 'Fusionner {{source}} avec {{target}}\u00a0?',
    message_one:
      '{{count, number}} plante passe à {{target}}, avec les informations qui manquent à {{target}}. L’espèce {{source}} est supprimée. Cette action est irréversible.',
    message_other:
      '{{count, number}} plantes passent à {{target}}, avec les informations qui manquent à {{target}}. L’espèce {{source}} est supprimée. Cette action est irréversible.',
    confirm: 'Fusionner',
    done: 'Espèce {{source}} fusionnée avec {{target}}',
  },
  fields: {
    commonName: 'Nom commun',
    botanicalName: 'Nom botanique',
    careNotes: 'Conseils d’entretien',
    defaultDailyRate: 'Tarif journalier par défaut',
    careIntervalDays: 'Intervalle d’entretien',
  },
  form: {
    duplicateName: 'Une autre espèce porte déjà ce nom.',
    careNotesHint: 'L’équipe les voit en notant un entretien.',
    defaultDailyRateHint: 'Prérempli à la location d’une plante.',
    careIntervalHint_one: 'Si vide, l’entretien est prévu tous les jours.',
    careIntervalHint_other:
      'Si vide, l’entretien est prévu tous les {{count, number}} jours.',
    days: 'jours',
  },
};
