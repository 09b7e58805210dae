import type {Translation} from '../en';

export const imports: Translation['imports'] = {
  title: 'Importer',
  titles: {
    plants: 'Importer des plantes',
    customers: 'Importer des clients',
    species: 'Importer des espèces',
  },
  steps: {
    file: 'Fichier',
    columns: 'Colonnes',
    preview: 'Aperçu',
    result: 'Résultat',
  },
  offline: 'L’import nécessite une connexion pour repérer les doublons.',
  failed:
    '{{reason}} Vous pouvez relancer l’import\u00a0: rien n’est créé deux fois.',
  otherFile: 'Autre fichier',
  fields: {
    code: 'Code',
    species: 'Espèce',
    potDescription: 'Description du pot',
    purchaseDate: 'Date d’achat',
    notes: 'Notes',
    name: 'Nom',
    contact: 'Contact',
    email: 'E-mail',
    billingAddress: 'Adresse de facturation',
    commonName: 'Nom commun',
    botanicalName: 'Nom botanique',
    careNotes: 'Conseils d’entretien',
    defaultDailyRate: 'Tarif journalier par défaut',
    careIntervalDays: 'Intervalle d’entretien en jours',
  },
  file: {
    collection: 'Que contient votre fichier\u00a0?',
    requirements: {
      plants:
        'Chaque plante doit avoir un code et une espèce. Le pot, la date d’achat et les notes sont facultatifs.',
      customers:
        'Chaque client doit avoir un nom. Le contact, l’e-mail et l’adresse de facturation sont facultatifs.',
      species:
        'Chaque espèce doit avoir un nom commun. Le nom botanique, les conseils, le tarif journalier et l’intervalle d’entretien sont facultatifs.',
    },
    drop: 'Déposez votre tableau ici',
    choose: 'Choisir un fichier',
    limits:
      'Excel (.xlsx) ou CSV, jusqu’à {{megabytes}} Mo et {{rowLimit, number}} lignes',
    problem: 'Impossible d’importer {{fileName}}',
  },
  template: {
    title: 'Pas encore de tableau\u00a0?',
    hint: 'Remplissez un modèle avec les bonnes colonnes, puis importez-le ici.',
    xlsx: 'Modèle Excel',
    csv: 'Modèle CSV',
  },
  fileProblems: {
    legacy_workbook:
      'Il est à l’ancien format Excel (.xls). Ouvrez-le dans Excel, choisissez «\u00a0Enregistrer sous\u00a0», puis «\u00a0Classeur Excel (.xlsx)\u00a0» ou CSV.',
    encrypted_workbook:
      'Il est protégé par un mot de passe. Enregistrez une copie sans mot de passe et importez-la.',
    damaged_workbook:
      'Le classeur est endommagé ou incomplet. Ouvrez-le dans votre tableur et réenregistrez-le en .xlsx ou CSV.',
    pdf: 'C’est un PDF. Ouvrez le tableau d’origine et enregistrez-le en .xlsx ou CSV.',
    unsupported_format:
      'Ce n’est pas un fichier Excel (.xlsx) ou CSV. Ouvrez-le dans votre tableur et enregistrez-le ou exportez-le dans l’un de ces formats.',
    unclosed_quote:
      'Une valeur de la ligne {{rowNumber}} commence par un guillemet (") qui n’est pas refermé. Ajoutez ou retirez le guillemet et réessayez.',
    no_rows:
      'Il est vide. Vérifiez que vous avez enregistré vos modifications et choisi le bon fichier.',
    too_many_bytes:
      'Il dépasse {{megabytes}} Mo. Retirez les images ou divisez-le en fichiers plus petits.',
    too_many_unpacked_bytes:
      'Son contenu dépasse {{unpackedMegabytes}} Mo. Enregistrez la feuille voulue en CSV.',
    too_many_rows:
      'Il compte plus de {{rowLimit, number}} lignes. Divisez-le en fichiers plus petits.',
    too_complex:
      'Il est trop complexe pour être lu. Copiez les colonnes voulues dans un nouveau fichier.',
  },
  columns: {
    title: 'Vérifiez les colonnes',
    hint: 'Chaque information provient d’une colonne de votre fichier. Corrigez celles qui semblent fausses.',
    sheet: 'Feuille',
    sheetHint: 'Une seule feuille est importée à la fois.',
    hasHeader: 'Le tableau commence par les noms des colonnes',
    unnamed: 'Colonne {{letters}}',
    empty: 'Cette colonne est vide',
    none: 'Absent de mon fichier',
    required: 'Choisissez la colonne correspondante.',
    unused_one: 'Cette colonne ne sera pas importée\u00a0: {{names}}',
    unused_other: 'Ces colonnes ne seront pas importées\u00a0: {{names}}',
  },
  dateOrder: {
    title: 'Ordre des dates',
    question:
      'Dans {{date}}, le premier nombre est-il le jour ou le mois\u00a0?',
    hint: 'Votre réponse s’applique à toute la colonne.',
    dmy: 'Le jour',
    mdy: 'Le mois',
  },
  preview: {
    title: 'Prêt à importer',
    nothingNew: 'Rien de nouveau à importer',
    hint: 'Rien n’est encore enregistré. Sélectionnez un nombre pour ne voir que ces lignes.',
    noRows: 'Aucune ligne sous les noms des colonnes',
    noRowsHint:
      'Remplissez le fichier, enregistrez-le et choisissez-le à nouveau.',
    statuses: {created: 'Nouveau', skipped: 'Ignoré', invalid: 'Refusé'},
    newSpecies_one:
      '{{count, number}} nouvelle espèce sera aussi créée\u00a0: {{names}}',
    newSpecies_other:
      '{{count, number}} nouvelles espèces seront aussi créées\u00a0: {{names}}',
  },
  rows: {
    label: 'Lignes du fichier',
    number: 'Ligne',
    numbered: 'Ligne {{rowNumber}}',
    status: 'Résultat',
    reason: 'Motif',
    count_one: '{{count, number}} ligne',
    count_other: '{{count, number}} lignes',
  },
  refused: {
    hint_one:
      '{{count, number}} ligne est écartée. Téléchargez-la, corrigez-la, puis importez-la.',
    hint_other:
      '{{count, number}} lignes sont écartées. Téléchargez-les, corrigez-les, puis importez-les.',
    download: 'Télécharger les lignes refusées',
  },
  submit: {
    plants_one: 'Importer {{count, number}} plante',
    plants_other: 'Importer {{count, number}} plantes',
    customers_one: 'Importer {{count, number}} client',
    customers_other: 'Importer {{count, number}} clients',
    species_one: 'Importer {{count, number}} espèce',
    species_other: 'Importer {{count, number}} espèces',
  },
  progress: {
    sending: 'Envoi de votre fichier…',
    storing:
      'Enregistrement\u00a0: {{storedCount, number}} sur {{totalCount, number}}…',
  },
  result: {
    plants_one: '{{count, number}} plante importée',
    plants_other: '{{count, number}} plantes importées',
    customers_one: '{{count, number}} client importé',
    customers_other: '{{count, number}} clients importés',
    species_one: '{{count, number}} espèce importée',
    species_other: '{{count, number}} espèces importées',
    hint: 'Les nouvelles fiches arriveront sur les appareils de votre équipe à la prochaine synchro.',
    statuses: {created: 'Créé', skipped: 'Ignoré', invalid: 'Refusé'},
    newSpecies_one:
      '{{count, number}} nouvelle espèce a aussi été créée\u00a0: {{names}}',
    newSpecies_other:
      '{{count, number}} nouvelles espèces ont aussi été créées\u00a0: {{names}}',
    view: {
      plants: 'Voir les plantes',
      customers: 'Voir les clients',
      species: 'Voir les espèces',
    },
  },
};
