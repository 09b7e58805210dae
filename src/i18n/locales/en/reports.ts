export const reports = {
  table: {
    range: '{{first, number}}–{{last, number}}',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    selectPage: 'Select all on this page',
    selectRow: 'Select {{name}}',
  },
};
