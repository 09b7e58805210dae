export const statistics = {
  empty: 'Nothing to count yet',
  emptyHint:
    'Add your plants to see how many are out and which are rented most often.',
  labelledValue: '{{label}}: {{value}}',
  views: {plants: 'Plants', species: 'Species', months: 'Months'},
  frequency: {
    title: 'Rental frequency',
    sortByCount: 'Times rented',
    row_one: '{{name}}, {{description}}: {{count, number}} rental',
    row_other: '{{name}}, {{description}}: {{count, number}} rentals',
    plants: {
      definition: 'How often each plant has been rented out.',
      sortByName: 'Code',
    },
    species: {
      definition: 'The rentals of all plants of a species, added up.',
      sortByName: 'Name',
    },
  },
  months: {
    period: '{{first}} – {{last}}',
    upToToday: 'up to today',
    earlier: 'Earlier months',
    later: 'Later months',
    empty: 'No rentals in these months',
    emptyHint: 'Utilisation and income appear once a plant is rented out.',
  },
  utilisation: {
    title: 'Utilisation',
    definition:
      'The days your plants were rented out, as a share of the days you had them. A plant counts from the day it was bought or added until it is retired.',
    noStock: 'No plants',
  },
  income: {
    title: 'Rental income',
    definition:
      'Each rental’s daily rate times its days in the month, whether billed yet or not. The first day and the return day both count.',
  },
};
