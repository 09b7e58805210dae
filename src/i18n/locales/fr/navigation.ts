import type {Translation} from '../en';

export const navigation: Translation['navigation'] = {
  main: 'Navigation principale',
  create: 'Nouveau',
  account: 'Compte',
  groups: {
    records: 'Fiches',
    administration: 'Administration',
    app: 'Application',
  },
  items: {
    Overview: {label: 'Aperçu', description: 'À surveiller aujourd’hui'},
    PlantList: {label: 'Plantes', description: 'Tout votre stock'},
    RentalList: {label: 'Locations', description: 'Livraisons et retours'},
    CareList: {
      label: 'Entretien',
      description: 'Visites à faire et entretiens faits',
    },
    More: {label: 'Plus', description: 'Fiches, administration et réglages'},
    CustomerList: {label: 'Clients', description: 'Qui a quelles plantes'},
    SpeciesList: {label: 'Espèces', description: 'Noms, conseils et tarifs'},
    ConditionList: {
      label: 'État',
      description: 'L’état des plantes et des pots',
    },
    Statistics: {
      label: 'Statistiques',
      description: 'Stock et fréquence de location',
    },
    Billing: {
      label: 'Facturation',
      description: 'Cycles de facturation et relevés',
    },
    UserList: {
      label: 'Utilisateurs',
      description: 'Invitations, rôles et synchros',
    },
    OrganisationSettings: {
      label: 'Organisation',
      description: 'Nom, devise et conditions',
    },
    ConflictList: {
      label: 'Conflits de synchro',
      description: 'Fiches en conflit et leur résolution',
    },
    AuditLog: {label: 'Journal', description: 'Qui a modifié quoi, et quand'},
    DeletionRequestList: {
      label: 'Demandes d’effacement',
      description: 'Effacer des données personnelles',
    },
    Settings: {label: 'Réglages', description: 'Synchro, données et compte'},
    Import: {
      label: 'Importer',
      description: 'Plantes, clients et espèces depuis CSV ou Excel',
    },
    Export: {
      label: 'Exporter',
      description: 'Toutes les fiches en CSV ou Excel',
    },
    ChangePassword: {
      label: 'Changer de mot de passe',
      description: 'Vous déconnecte des autres appareils',
    },
    RequestDeletion: {
      label: 'Demander l’effacement',
      description: 'Faire effacer vos données personnelles',
    },
    About: {
      label: 'À propos de Frondlet',
      description: 'Version et sources des données',
    },
    RentOut: {label: 'Louer', description: 'Livrer des plantes à un client'},
    ReturnRental: {label: 'Reprendre', description: 'Récupérer des plantes'},
    RecordCare: {
      label: 'Visite d’entretien',
      description: 'Arroser, fertiliser ou tailler chez un client',
    },
    ReplacePlant: {
      label: 'Remplacer une plante',
      description: 'Échanger la plante d’un client',
    },
    PlantCreate: {
      label: 'Ajouter une plante',
      description: 'Enregistrer une nouvelle plante',
    },
    ScanPlant: {
      label: 'Scanner une étiquette',
      description: 'Ouvrir une plante par son code QR',
    },
  },
};
