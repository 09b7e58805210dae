export const species = {
  add: 'Add species',
  picker: {label: 'Species', addNamed: 'Add species “{{name}}”'},
  fields: {
    commonName: 'Common name',
    botanicalName: 'Botanical name',
    careNotes: 'Care notes',
    defaultDailyRate: 'Default daily rate',
    careIntervalDays: 'Care interval',
  },
  form: {
    duplicateName: 'Another species already has this name.',
    careNotesHint: 'Staff see these when they record care.',
    defaultDailyRateHint: 'Filled in when a plant is rented out.',
    careIntervalHint_one: 'If empty, care is due every day.',
    careIntervalHint_other: 'If empty, care is due every {{count}} days.',
    days: 'days',
  },
};
