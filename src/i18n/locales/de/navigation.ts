import type {Translation} from '../en';

export const navigation: Translation['navigation'] = {
  main: 'Hauptnavigation',
  create: 'Neu',
  account: 'Konto',
  groups: {records: 'Daten', administration: 'Verwaltung', app: 'App'},
  items: {
    Overview: {label: 'Übersicht', description: 'Was heute ansteht'},
    PlantList: {label: 'Pflanzen', description: 'Ihr gesamter Bestand'},
    RentalList: {label: 'Vermietung', description: 'Übergaben und Rückgaben'},
    CareList: {
      label: 'Pflege',
      description: 'Fällige Besuche und erledigte Pflege',
    },
    More: {label: 'Mehr', description: 'Daten, Verwaltung und Einstellungen'},
    CustomerList: {label: 'Kunden', description: 'Wer welche Pflanzen hat'},
    SpeciesList: {label: 'Arten', description: 'Namen, Pflegehinweise, Preise'},
    ConditionList: {
      label: 'Zustand',
      description: 'Bewertungen von Pflanze und Topf',
    },
    Statistics: {
      label: 'Statistik',
      description: 'Bestand und Miethäufigkeit',
    },
    Billing: {label: 'Abrechnung', description: 'Läufe und Aufstellungen'},
    UserList: {
      label: 'Benutzer',
      description: 'Einladungen, Rollen, letzter Abgleich',
    },
    OrganisationSettings: {
      label: 'Organisation',
      description: 'Name, Währung, Mietbedingungen',
    },
    ConflictList: {
      label: 'Abgleichkonflikte',
      description: 'Widersprüche und ihre Lösung',
    },
    AuditLog: {label: 'Protokoll', description: 'Wer wann was geändert hat'},
    DeletionRequestList: {
      label: 'Löschanträge',
      description: 'Personendaten auf Antrag löschen',
    },
    Settings: {
      label: 'Einstellungen',
      description: 'Abgleich, Daten und Ihr Konto',
    },
    Import: {
      label: 'Import',
      description: 'Pflanzen, Kunden und Arten aus CSV oder Excel',
    },
    Export: {label: 'Export', description: 'Alle Daten als CSV oder Excel'},
    ChangePassword: {
      label: 'Passwort ändern',
      description: 'Meldet Sie auf anderen Geräten ab',
    },
    RequestDeletion: {
      label: 'Löschung beantragen',
      description: 'Ihre Personendaten löschen lassen',
    },
    About: {label: 'Über Frondlet', description: 'Version und Datenquellen'},
    RentOut: {
      label: 'Vermieten',
      description: 'Pflanzen an einen Kunden übergeben',
    },
    ReturnRental: {label: 'Abholen', description: 'Pflanzen zurücknehmen'},
    RecordCare: {
      label: 'Pflegebesuch',
      description: 'Beim Kunden gießen, düngen oder schneiden',
    },
    ReplacePlant: {
      label: 'Pflanze tauschen',
      description: 'Eine Pflanze beim Kunden ersetzen',
    },
    PlantCreate: {
      label: 'Pflanze anlegen',
      description: 'Eine neue Pflanze aufnehmen',
    },
    ScanPlant: {
      label: 'Etikett scannen',
      description: 'Eine Pflanze per QR-Code öffnen',
    },
  },
};
