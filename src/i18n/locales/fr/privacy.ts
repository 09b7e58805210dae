import type {Translation} from '../en';

export const privacy: Translation['privacy'] = {
  add: 'Ajouter une demande',
  note: 'Note',
  subjectType: {customer: 'Client', user: 'Utilisateur'},
  removedSubject: {customer: 'Client supprimé', user: 'Utilisateur supprimé'},
  state: {open: 'Ouverte', completed: 'Traitée', rejected: 'Refusée'},
  empty: {
    title: 'Aucune demande d’effacement',
    hint: 'Les demandes de vos utilisateurs apparaissent ici. Ajoutez-en une quand un client demande l’effacement de ses données.',
  },
  form: {
    introduction:
      'Un administrateur examine chaque demande. Rien n’est effacé d’ici là.',
    subjectType: 'Les données de qui\u00a0?',
    submit: 'Envoyer la demande',
    openRequest: 'Ouvrir la demande',
    existingRequest: {
      open: 'L’effacement a été demandé le {{time}} et attend d’être examiné.',
      completed: 'Ces données ont été effacées le {{time}}.',
      rejected: 'Une demande précédente a été refusée le {{time}}.',
    },
  },
  detail: {
    title: 'Demande d’effacement',
    name: 'Nom',
    address: 'Adresse',
    requestedBy: 'Demandée par',
    requestedAt: 'Demandée le',
    resolvedAt: 'Clôturée le',
    unsent:
      'La demande est enregistrée sur cet appareil. Vous pourrez l’examiner dès qu’elle sera synchronisée.',
    completed:
      'Les données personnelles ont été effacées du serveur. Chaque appareil supprime sa copie à sa prochaine synchro.',
  },
  scope: {
    erased: 'Ce qui sera effacé',
    kept: 'Ce qui reste',
    customer: {
      identity: 'Nom, coordonnées et adresse de facturation',
      records:
        'Adresses, positions, notes, signatures et photos de ses locations et visites d’entretien',
      kept: 'Locations et relevés, sans les noms, avec leurs numéros, dates et montants',
    },
    user: {
      identity: 'Nom et adresse e-mail',
      records:
        'Mot de passe et heures de connexion. Le compte est fermé définitivement.',
      kept: 'Locations, entretiens et constats d’état, sans le nom de leur auteur',
    },
    rentalCount_one: 'Adresses et positions de {{count, number}} location',
    rentalCount_other: 'Adresses et positions de {{count, number}} locations',
    entryCount_one:
      'Note et lieu de {{count, number}} entretien ou constat d’état',
    entryCount_other:
      'Notes et lieux de {{count, number}} entretiens et constats d’état',
    signatureCount_one:
      '{{count, number}} signature, avec le nom du signataire',
    signatureCount_other:
      '{{count, number}} signatures, avec les noms des signataires',
    photoCount_one: '{{count, number}} photo',
    photoCount_other: '{{count, number}} photos',
    copies:
      'Copies dans le journal, dans les e-mails non envoyés et sur les appareils synchronisés',
    otherNotes:
      'Tout texte saisi dans d’autres fiches, comme les notes d’une plante',
  },
  blocked: {
    title: 'Ces données ne peuvent pas encore être effacées',
    activeRentals_one:
      'Le client a encore {{count, number}} plante. Reprenez-la d’abord.',
    activeRentals_other:
      'Le client a encore {{count, number}} plantes. Reprenez-les d’abord.',
    openCustomer: 'Ouvrir le client',
    lastAdmin:
      'C’est votre seul administrateur actif. Nommez d’abord un autre admin.',
    openUsers: 'Voir les utilisateurs',
  },
  complete: {
    label: 'Effacer les données',
    title: 'Effacer les données de {{name}}\u00a0?',
    message: 'Cette action est irréversible.',
    success: 'Données personnelles effacées',
  },
  reject: {
    label: 'Refuser',
    title: 'Refuser cette demande\u00a0?',
    message: 'La demande est clôturée et rien n’est effacé.',
    success: 'Demande refusée',
  },
};
