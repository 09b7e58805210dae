export const navigation = {
  main: 'Main navigation',
  create: 'New',
  account: 'Account',
  groups: {records: 'Records', administration: 'Administration', app: 'App'},
  items: {
    Overview: {label: 'Overview', description: 'What needs attention today'},
    PlantList: {label: 'Plants', description: 'Your whole stock'},
    RentalList: {label: 'Rentals', description: 'Handovers and returns'},
    CareList: {label: 'Care', description: 'Visits due and care given'},
    More: {label: 'More', description: 'Records, administration and settings'},
    CustomerList: {label: 'Customers', description: 'Who has which plants'},
    SpeciesList: {label: 'Species', description: 'Names, care notes and rates'},
    ConditionList: {
      label: 'Condition',
      description: 'Every plant and pot rating',
    },
    Statistics: {
      label: 'Statistics',
      description: 'Stock and rental frequency',
    },
    Billing: {label: 'Billing', description: 'Billing runs and statements'},
    UserList: {label: 'Users', description: 'Invitations, roles and last sync'},
    OrganisationSettings: {
      label: 'Organisation',
      description: 'Name, currency and rental terms',
    },
    ConflictList: {
      label: 'Sync conflicts',
      description: 'Clashing records and how they were resolved',
    },
    AuditLog: {label: 'Audit log', description: 'Who changed what, and when'},
    DeletionRequestList: {
      label: 'Deletion requests',
      description: 'Erase personal data on request',
    },
    Settings: {label: 'Settings', description: 'Sync, data and your account'},
    Import: {
      label: 'Import',
      description: 'Plants, customers and species from CSV or Excel',
    },
    Export: {label: 'Export', description: 'All records as CSV or Excel'},
    ChangePassword: {
      label: 'Change password',
      description: 'Signs you out on other devices',
    },
    RequestDeletion: {
      label: 'Request data deletion',
      description: 'Ask for your personal data to be erased',
    },
    About: {label: 'About Frondlet', description: 'Version and data credits'},
    RentOut: {label: 'Rent out', description: 'Hand plants to a customer'},
    ReturnRental: {label: 'Collect', description: 'Take plants back'},
    RecordCare: {
      label: 'Care visit',
      description: 'Water, feed or trim a customer’s plants',
    },
    ReplacePlant: {
      label: 'Replace plant',
      description: 'Swap a customer’s plant for another',
    },
    PlantCreate: {label: 'Add plant', description: 'Register a new plant'},
    ScanPlant: {
      label: 'Scan label',
      description: 'Open a plant by its QR code',
    },
  },
};
