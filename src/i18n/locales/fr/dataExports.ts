import type {Translation} from '../en';

export const dataExports: Translation['dataExports'] = {
  title: 'Exporter',
  tableDescription:
    'Le fichier contient toutes les lignes correspondant à votre recherche et à vos filtres, dans l’ordre du tableau.',
  records: 'Que voulez-vous exporter\u00a0?',
  contents: {
    plants: 'Code, espèce, statut et client actuel',
    rentals: 'Dates, tarifs, montants et signataires',
    careEntries: 'Ce qui a été fait, quand, où et par qui',
    conditionEntries: 'État des plantes et des pots, avec les notes',
    customers: 'Contacts et adresses de facturation',
    species: 'Noms, conseils d’entretien et tarifs',
  },
  scope:
    'Le fichier couvre tout l’historique. Les heures sont celles du fuseau {{timeZone}}.',
  format: 'Type de fichier',
  formats: {csv: 'CSV', xlsx: 'Excel'},
  formatHints: {
    csv: 'Du texte brut, lisible par les logiciels comptables et tous les tableurs.',
    xlsx: 'Idéal pour Excel\u00a0: les dates, les montants et les codes comme 007 gardent leur format.',
  },
  submit: {csv: 'Exporter en CSV', xlsx: 'Exporter pour Excel'},
  preparing: 'Préparation du fichier…',
  created: '{{fileName}} est prêt',
  offline:
    'L’export nécessite une connexion, car le fichier couvre le travail de toute l’équipe.',
  unsent_one:
    '{{count, number}} modification de cet appareil n’est pas encore synchronisée et peut manquer dans le fichier.',
  unsent_other:
    '{{count, number}} modifications de cet appareil ne sont pas encore synchronisées et peuvent manquer dans le fichier.',
};
