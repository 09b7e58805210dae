export const species = {
  add: 'Add species',
  picker: {label: 'Species', addNamed: 'Add species “{{name}}”'},
  showPlants: 'Plants of this species',
  list: {
    search: 'Search species',
    count_one: '{{count, number}} species',
    count_other: '{{count, number}} species',
    empty: 'No species yet',
    emptyHint:
      'A species holds the name, care notes and rate that its plants share.',
  },
  deletion: {
    label: 'Delete species',
    blocked: 'A species that has plants can’t be deleted.',
    title: 'Delete {{name}}?',
    message: 'The species is removed for everyone in your organisation.',
    done: '{{name}} was deleted',
  },
  merge: {
    label: 'Merge into another species',
    hint: 'For a duplicate: its plants move to the species you keep.',
    offline: 'Merging needs a connection.',
    pickerTitle: 'Choose the species to keep',
    title: 'Merge {{source}} into {{target}}?',
    message_one:
      '{{count, number}} plant moves to {{target}}, along with any details that {{target}} lacks. {{source}} is deleted. This can’t be undone.',
    message_other:
      '{{count, number}} plants move to {{target}}, along with any details that {{target}} lacks. {{source}} is deleted. This can’t be undone.',
    confirm: 'Merge',
    done: '{{source}} was merged into {{target}}',
  },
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
    careIntervalHint_other:
      'If empty, care is due every {{count, number}} days.',
    days: 'days',
  },
};
