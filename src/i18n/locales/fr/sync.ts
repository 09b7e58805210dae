import type {Translation} from '../en';

export const sync: Translation['sync'] = {
  title: 'Synchronisation',
  syncNow: 'Synchroniser',
  lastSync: 'Dernière synchro\u00a0: {{time}}',
  neverSynced: 'Cet appareil n’a encore terminé aucune synchro.',
  offline:
    'Vous êtes hors ligne. Continuez à travailler\u00a0: tout est enregistré sur cet appareil et sera envoyé au retour de la connexion.',
  runFailed: 'La dernière synchro n’a pas abouti',
  storageFailed:
    'Le stockage de l’appareil est plein ou illisible. Libérez de l’espace. Sinon, déconnectez-vous puis reconnectez-vous\u00a0; le travail non envoyé est conservé.',
  problemsHeading: 'À vérifier',
  pendingHeading: 'En attente d’envoi',
  draftKept: 'Brouillon et signature conservés',
  dismiss: 'Compris',
  empty: {
    title: 'Rien en attente',
    hint: 'Tout ce que vous avez enregistré est sur le serveur.',
  },
  status: {
    waiting: 'En attente',
    failed: 'Échec',
    conflict: 'Conflit',
  },
  pending: {
    saved: 'Enregistré sur cet appareil',
    location: 'En attente de la position GPS',
    attempts_one: 'Une tentative, nouvel essai prévu',
    attempts_other: '{{count, number}} tentatives, nouvel essai prévu',
    images_one: 'Fiche envoyée, {{count, number}} image à envoyer',
    images_other: 'Fiche envoyée, {{count, number}} images à envoyer',
  },
  problem: {
    failed: 'Le serveur a refusé cette modification. {{reason}}',
    waiting:
      'Ceci dépend d’une fiche que le serveur n’a pas encore. L’envoi se fera dès son arrivée.',
    uploadFailed_one:
      'La fiche est sur le serveur, mais {{count, number}} image n’a pas pu être envoyée. {{reason}}',
    uploadFailed_other:
      'La fiche est sur le serveur, mais {{count, number}} images n’ont pas pu être envoyées. {{reason}}',
    missingFile: 'Le fichier n’est plus sur cet appareil.',
    plant_already_rented:
      'Plante déjà louée par un autre utilisateur. Sa livraison est retenue. La vôtre est conservée dans le journal avec sa signature.',
    plant_not_available:
      'La plante n’était pas disponible. Votre livraison est conservée dans le journal avec sa signature.',
    rental_already_returned:
      'Un collègue a enregistré ce retour avant vous, et le sien est retenu. Le vôtre est conservé dans le journal avec sa signature.',
    duplicate_plant_code:
      'Une autre plante a déjà ce code, il n’a donc pas été attribué. Vos autres modifications sont enregistrées.',
    in_use: 'Cette fiche n’a pas été supprimée, car d’autres l’utilisent.',
    stale_write:
      'Quelqu’un a modifié ceci après vous, et sa version est retenue. La vôtre est conservée dans le journal.',
  },
  duplicateCode: {
    title: 'Changer le code {{code}}',
    reason: 'Un collègue a ajouté {{code}} avant vous',
    hint: 'Donnez à votre plante son propre code',
  },
  discard: {
    action: 'Abandonner',
    title: 'Abandonner définitivement\u00a0?',
    confirm: 'Oui, abandonner',
    change:
      'La modification n’existe que sur cet appareil et ne pourra pas être récupérée.',
    signedRecord:
      'Cette fiche et la signature du client n’existent que sur cet appareil et ne pourront pas être récupérées.',
    images:
      'La fiche est conservée, sans les images qui n’ont pas pu être envoyées.',
  },
  conflict: {
    title: 'Résoudre le conflit',
    explanation:
      'Rien n’est perdu. La livraison reste en brouillon avec ses photos et sa signature, et n’est pas facturée avant votre décision.',
    draftHeading: 'Le brouillon',
    otherHeading: 'La location arrivée en premier',
    openRental: 'Ouvrir la location',
    customer: 'Client',
    dates: 'Dates',
    lender: 'Livreur',
    signed: 'Signé par',
    resolutionHeading: 'Résolution',
    question: 'Que faire du brouillon\u00a0?',
    action: {
      assignPlant: 'Utiliser une autre plante',
      acceptDates: 'Garder cette plante',
      cancel: 'L’annuler',
    },
    hint: {
      assignPlant:
        'Choisissez la plante que le client a réellement reçue. Les photos et la signature lui seront rattachées.',
      acceptDates:
        'Le client a bien reçu cette plante. Saisissez des dates qui ne chevauchent aucune de ses autres locations. Si une autre location est en cours, enregistrez d’abord son retour.',
      cancel:
        'Le client ne sera pas facturé. Les photos et la signature sont conservées.',
    },
    submit: {
      assignPlant: 'Attribuer la plante',
      acceptDates: 'Accepter la location',
      cancel: 'Annuler la location',
    },
    plantId: 'Plante',
    startDate: 'Date de début',
    plannedReturnDate: 'Date de retour prévue',
    returnDate: 'Date de retour',
    note: 'Note',
    needsConnection: 'Une connexion est nécessaire.',
    notPermitted:
      'Seul le livreur ou un administrateur peut résoudre ce conflit.',
    cancelDialog: {
      title: 'Annuler cette location\u00a0?',
      confirm: 'Oui, l’annuler',
      keep: 'Conserver',
    },
    refusal: {
      overlap:
        'Cette plante était louée ailleurs du {{startDate}} au {{returnDate}}.',
      stillRented: 'Cette plante est louée ailleurs depuis le {{startDate}}.',
      invalidDates: 'Le retour ne peut pas précéder la date de début.',
      unavailable: 'Cette plante est louée, en soins ou retirée.',
    },
    resolved: 'Conflit résolu',
    outcome: {
      draft: 'La location est un brouillon.',
      active: 'La location est en cours.',
      returned: 'La location est enregistrée comme terminée.',
      cancelled: 'La location est annulée.',
    },
  },
  badge: {
    label: 'Synchronisation\u00a0: {{status}}',
    pending_one: '{{count, number}} à envoyer',
    pending_other: '{{count, number}} à envoyer',
    attention_one: '{{count, number}} à vérifier',
    attention_other: '{{count, number}} à vérifier',
    offline: 'Hors ligne',
    failed: 'Pas à jour',
    loading: 'Synchro…',
    synced: 'À jour',
  },
  firstSync: {
    plants: 'Téléchargement des plantes et des clients',
    rentals: 'Téléchargement des locations',
    history: 'Téléchargement des entretiens récents',
    received: 'Fiches reçues\u00a0: {{total}}',
    paused: 'En pause. Le téléchargement reprendra où il s’est arrêté.',
  },
  alert: {
    rejectedRentals_one:
      'Votre location de {{code}} reste en brouillon, avec ses photos et sa signature.',
    rejectedRentals_other:
      '{{count, number}} de vos locations restent en brouillon, avec leurs photos et signatures.',
    notApplied: 'Non appliqué\u00a0: {{action}}',
    failed:
      'Le serveur a refusé cette modification. Elle reste sur cet appareil.',
    review: 'Vérifier',
    later: 'Plus tard',
  },
  plan: {
    title: 'Connectez-vous bientôt à Internet',
    message_one:
      'Frondlet a besoin d’une connexion d’ici un jour pour vérifier l’abonnement de votre organisation.',
    message_other:
      'Frondlet a besoin d’une connexion d’ici {{count, number}} jours pour vérifier l’abonnement de votre organisation.',
  },
  kind: {
    savePlant: 'Plante',
    retirePlant: 'Plante retirée',
    deletePlant: 'Plante supprimée',
    saveSpecies: 'Espèce',
    deleteSpecies: 'Espèce supprimée',
    saveCustomer: 'Client',
    deleteCustomer: 'Client supprimé',
    saveRentalDraft: 'Brouillon de location',
    cancelRental: 'Brouillon annulé',
    rentOut: 'Livraison',
    returnRental: 'Retour',
    extendRental: 'Location modifiée',
    replacePlant: 'Remplacement',
    recordCare: 'Entretien',
    logCondition: 'Constat d’état',
    deleteEntries: 'Saisie supprimée',
    requestDeletion: 'Demande d’effacement',
  },
};
