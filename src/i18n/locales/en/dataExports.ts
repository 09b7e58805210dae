export const dataExports = {
  title: 'Export',
  tableDescription:
    'The file holds every row that matches your search and filters, in the order of the table.',
  records: 'What do you want to export?',
  contents: {
    plants: 'Code, species, status and current customer',
    rentals: 'Dates, rates, amounts and who signed',
    careEntries: 'What was done, when, where and by whom',
    conditionEntries: 'Plant and pot ratings with notes',
    customers: 'Contacts and billing addresses',
    species: 'Names, care notes and default rates',
  },
  scope:
    'The file covers the full history. Times are in the {{timeZone}} time zone.',
  format: 'File type',
  formats: {csv: 'CSV', xlsx: 'Excel'},
  formatHints: {
    csv: 'Plain text that accounting software and any spreadsheet can read.',
    xlsx: 'Best for opening in Excel: dates, amounts and codes such as 007 keep their form.',
  },
  submit: {csv: 'Export CSV file', xlsx: 'Export Excel file'},
  preparing: 'Preparing the file…',
  created: '{{fileName}} is ready',
  offline:
    'Exporting needs a connection, because the file covers everyone’s work.',
  unsent_one:
    '{{count, number}} change on this device hasn’t synced yet and may be missing from the file.',
  unsent_other:
    '{{count, number}} changes on this device haven’t synced yet and may be missing from the file.',
};
