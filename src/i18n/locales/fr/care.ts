import type {Translation} from '../en';

export const care: Translation['care'] = {
  title: 'Entretien',
  fields: {plantRating: 'Plante', potRating: 'Pot', note: 'Note'},
  notes: {title: 'Entretien\u00a0: {{name}}', expand: 'Tout afficher'},
  form: {
    title: 'Noter un entretien',
    careTypes: 'Qu’avez-vous fait\u00a0?',
    saved_one: 'Entretien enregistré',
    saved_other: 'Entretien enregistré pour {{count, number}} plantes',
    errors: {
      careTypes: 'Indiquez ce que vous avez fait, par exemple l’arrosage.',
      targets: 'Sélectionnez au moins une plante.',
      photoIds:
        'Avec les photos de la visite, {{code}} en a plus de {{limit}}. Retirez-en.',
      note: 'Avec la note de la visite, celle de {{code}} dépasse {{limit, number}} caractères. Raccourcissez l’une des deux.',
    },
  },
  inCare: {
    set: 'Mettre en soins',
    setHint:
      'Elle ne pourra être louée qu’après une saisie qui la rend disponible.',
    question: 'Cette plante est en soins',
    keep: 'Garder en soins',
    clear: 'Rendre disponible',
    retired: {
      title: 'Remettre {{code}} dans le stock\u00a0?',
      message:
        'Cette plante est retirée. Une fois en soins, une saisie ultérieure pourra la rendre à nouveau disponible.',
    },
  },
  condition: {
    title: 'Noter l’état',
    saved: 'État enregistré',
    errors: {
      plantRating: 'Indiquez l’état de la plante.',
      potRating: 'Indiquez l’état du pot.',
    },
  },
  visit: {
    title: 'Visite d’entretien',
    chooseCustomer: 'Choisissez le client',
    attachments: 'Note, photos et adresse',
    careNotes: 'Conseils d’entretien',
    severalVisits:
      'Une visite compte au plus {{limit}} plantes. Enregistrez celle-ci, puis rouvrez le client pour les autres.',
    scan: 'Scanner',
    search: 'Code, espèce ou emplacement',
    selection_one: '{{selectedCount}} sur {{count, number}} plante',
    selection_other: '{{selectedCount}} sur {{count, number}} plantes',
    selectAll: 'Tout cocher',
    clearAll: 'Tout décocher',
    noAddress: 'Sans adresse',
    collected: 'Reprise entre-temps',
    due: 'À faire',
    doneToday: 'Fait',
    openDetails: 'État, note et photos de {{code}}',
    removeRating: 'Retirer l’évaluation',
    alreadySelected: '{{code}} est déjà sélectionnée.',
    notHere: '{{code}} n’est pas louée à ce client.',
    save_one: 'Enregistrer pour {{count, number}} plante',
    save_other: 'Enregistrer pour {{count, number}} plantes',
    omitted: {
      title: 'Ignorer ce que vous avez noté\u00a0?',
      message_one:
        '{{code}} n’est pas sélectionnée\u00a0: son évaluation, sa note et ses photos ne seront pas enregistrées.',
      message_other:
        '{{count, number}} plantes avec une évaluation, une note ou des photos ne sont pas sélectionnées, dont {{code}}. Rien ne sera enregistré pour elles.',
      confirm: 'Enregistrer ainsi',
    },
    empty: {
      title: 'Ce client n’a aucune plante actuellement',
      hint: 'Une visite porte sur les plantes qu’il loue.',
    },
  },
  due: {
    title: 'À faire',
    search: 'Client ou adresse',
    count_one: '{{count, number}} client à visiter',
    count_other: '{{count, number}} clients à visiter',
    none: 'Aucune visite à faire aujourd’hui',
    provisional:
      'Visites précédentes en chargement\u00a0: ces dates peuvent changer',
    plants_one: '{{count, number}} plante à entretenir',
    plants_other:
      '{{duePlantCount, number}} sur {{count, number}} à entretenir',
    addresses_one: '{{count, number}} adresse',
    addresses_other: '{{count, number}} adresses',
    today: 'Aujourd’hui',
    late_one: '{{count, number}} j de retard',
    late_other: '{{count, number}} j de retard',
    upcoming_one: 'Demain',
    upcoming_other: 'Dans {{count, number}} jours',
    unfinished: 'À terminer',
    empty: {
      title: 'Aucune visite à prévoir',
      hint: 'Les clients apparaissent ici dès qu’ils ont des plantes, avec la date du prochain entretien.',
    },
  },
  entries: {
    title: 'Saisies',
    search: 'Code, espèce ou note',
    count_one: '{{count, number}} saisie',
    count_other: '{{count, number}} saisies',
    firstCount_one: '{{count, number}} première saisie',
    firstCount_other: '{{count, number}} premières saisies',
    recentCount_one: '{{count, number}} saisie récente',
    recentCount_other: '{{count, number}} saisies récentes',
    fromDate: 'Du',
    toDate: 'Au',
    sort: {
      capturedAt: 'Date',
      type: 'Traitement',
      speciesName: 'Espèce',
      userName: 'Utilisateur',
    },
    loadMore: 'Charger plus de saisies',
    loadOlder: 'Charger les saisies antérieures',
    empty: {
      title: 'Aucun entretien enregistré',
      hint: 'Ouvrez une plante et choisissez «\u00a0Entretenir\u00a0», ou commencez une visite dans «\u00a0À faire\u00a0».',
      action: 'Voir les plantes',
    },
  },
  entry: {
    title: {careEntries: 'Entretien', conditionEntries: 'Constat d’état'},
    conditionCheck: {
      out: 'État à la livraison',
      return: 'État au retour',
      other: 'Constat d’état',
    },
    time: 'Date et heure',
    author: 'Saisi par',
    rental: 'Location du {{date}}',
    visit: 'Fait partie d’une visite',
    visitScope: 'Concerne',
    visitCare: 'Entretien',
  },
  deletion: {
    title: 'Saisi par erreur\u00a0?',
    entry: {
      action: 'Supprimer la saisie',
      description: 'Une saisie ne se modifie pas. Supprimez-la et refaites-la.',
      title: 'Supprimer cette saisie\u00a0?',
      done: 'Saisie supprimée',
    },
    visit: {
      action: 'Supprimer toute la visite',
      description: 'Supprime toutes les saisies enregistrées avec celle-ci.',
      title: 'Supprimer toute la visite\u00a0?',
      done: 'Visite supprimée',
    },
    message_one:
      'Elle disparaît de l’historique de la plante pour tout le monde. Le statut de la plante ne change pas.',
    message_other:
      'Les {{count, number}} saisies disparaissent de l’historique des plantes pour tout le monde.',
    documentsRental:
      'Cette saisie documente une location signée et ne peut pas être supprimée.',
    needsConnection:
      'Il faut une connexion pour supprimer une visite aussi ancienne.',
  },
};
