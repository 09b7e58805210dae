export const overview = {
  empty: 'Start with your plants',
  emptyHint:
    'Once you have added them, this page shows what is out, what is due back and what needs attention.',
  today: 'Today',
  attention: 'Needs attention',
  overdue: {
    title: 'Overdue',
    empty: 'No rental is overdue.',
    delay_one: '{{count, number}} day late',
    delay_other: '{{count, number}} days late',
  },
  dueThisWeek: {
    title: 'Due back this week',
    empty: 'Nothing is due back between today and Sunday.',
  },
  poorCondition: {
    title: 'Rated poor or dead',
    empty: 'No plant in your stock was last rated poor or dead.',
  },
  customers: {
    title: 'Customers with the most plants',
    showAll: 'All rented plants by customer',
    empty: 'No plant is with a customer right now.',
  },
  activity: 'Recent activity',
  activityPeriod: 'Last {{dayCount}} days',
  handovers: {title: 'Rented out', empty: 'No plant was rented out.'},
  returns: {title: 'Collected', empty: 'No plant was collected.'},
  care: {title: 'Care given', empty: 'No care was recorded.'},
};
