import type {Translation} from '../en';

export const customers: Translation['customers'] = {
  add: 'Ajouter un client',
  edit: 'Modifier le client',
  picker: {
    label: 'Client',
    addNamed: 'Ajouter le client «\u00a0{{name}}\u00a0»',
  },
  list: {
    search: 'Rechercher un client',
    count_one: '{{count, number}} client',
    count_other: '{{count, number}} clients',
    activeRentalCount_one: '{{count, number}} en cours',
    activeRentalCount_other: '{{count, number}} en cours',
    empty: 'Aucun client',
    emptyHint: 'Ajoutez-les ici ou au moment de louer une plante.',
  },
  detail: {
    call: 'Appeler',
    writeMail: 'Écrire un e-mail',
    noApp: 'Cet appareil n’a pas d’application pour cela.',
    noContact:
      'Pas encore de coordonnées. Choisissez «\u00a0Modifier\u00a0» pour en ajouter.',
    plants: 'Plantes en place · {{total, number}}',
    noPlants: 'Ce client n’a aucune de vos plantes actuellement.',
    extend: 'Prolonger',
    rentals: 'Locations · {{total, number}}',
    noRentals:
      'Aucune location. Choisissez «\u00a0Louer\u00a0» pour commencer la première.',
    sort: {startDate: 'Début', returnDate: 'Retour'},
    erasureDescription: 'Effacer les données personnelles de ce client',
    erased:
      'Les données personnelles de ce client ont été effacées. Ses locations gardent leurs dates et montants.',
  },
  deletion: {
    label: 'Supprimer le client',
    blocked: 'Un client qui a des locations ne peut pas être supprimé.',
    title: 'Supprimer {{name}}\u00a0?',
    message: 'Le client est supprimé pour toute votre organisation.',
    done: 'Client {{name}} supprimé',
  },
  fields: {
    name: 'Nom',
    contact: 'Contact',
    email: 'Adresse e-mail',
    billingAddress: 'Adresse de facturation',
  },
  form: {
    duplicate: 'Un autre client a déjà ce nom et cette adresse de facturation.',
    contactHint: 'La personne à demander et son téléphone.',
    emailHint: 'Pour les bons et les relevés.',
  },
};
