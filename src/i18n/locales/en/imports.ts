export const imports = {
  title: 'Import',
  titles: {
    plants: 'Import plants',
    customers: 'Import customers',
    species: 'Import species',
  },
  steps: {
    file: 'File',
    columns: 'Columns',
    preview: 'Preview',
    result: 'Result',
  },
  offline: 'Importing needs a connection, so that duplicates can be found.',
  failed: '{{reason}} Importing again is safe: nothing is created twice.',
  otherFile: 'Another file',
  fields: {
    code: 'Code',
    species: 'Species',
    potDescription: 'Pot description',
    purchaseDate: 'Purchase date',
    notes: 'Notes',
    name: 'Name',
    contact: 'Contact',
    email: 'E-mail',
    billingAddress: 'Billing address',
    commonName: 'Common name',
    botanicalName: 'Botanical name',
    careNotes: 'Care notes',
    defaultDailyRate: 'Default daily rate',
    careIntervalDays: 'Care interval in days',
  },
  file: {
    collection: 'What’s in your file?',
    requirements: {
      plants:
        'Each plant needs a code and a species. Pot, purchase date and notes are optional.',
      customers:
        'Each customer needs a name. Contact, e-mail and billing address are optional.',
      species:
        'Each species needs a common name. Botanical name, care notes, daily rate and care interval are optional.',
    },
    drop: 'Drop your spreadsheet here',
    choose: 'Choose file',
    limits:
      'Excel (.xlsx) or CSV, up to {{megabytes}} MB and {{rowLimit, number}} rows',
    problem: '{{fileName}} can’t be imported',
  },
  template: {
    title: 'No spreadsheet yet?',
    hint: 'Fill in a template with the right columns, then import it here.',
    xlsx: 'Excel template',
    csv: 'CSV template',
  },
  fileProblems: {
    legacy_workbook:
      'It’s in the old Excel format (.xls). Open it in Excel, choose Save As, and pick Excel Workbook (.xlsx) or CSV.',
    encrypted_workbook:
      'It’s protected by a password. Save a copy without the password and import that.',
    damaged_workbook:
      'The workbook is damaged or incomplete. Open it in your spreadsheet program and save it again as .xlsx or CSV.',
    pdf: 'It’s a PDF. Open the spreadsheet that it was made from, and save that as .xlsx or CSV.',
    unsupported_format:
      'It isn’t an Excel (.xlsx) or CSV file. Open it in your spreadsheet program and save or export it as one of these.',
    unclosed_quote:
      'A value in row {{rowNumber}} starts with a quotation mark (") and doesn’t end with one. Add or remove the mark and try again.',
    no_rows:
      'It’s empty. Check that you saved your changes and chose the right file.',
    too_many_bytes:
      'It’s larger than {{megabytes}} MB. Remove any pictures, or split it into smaller files.',
    too_many_unpacked_bytes:
      'Its contents are larger than {{unpackedMegabytes}} MB. Save the sheet that you need as CSV.',
    too_many_rows:
      'It has more than {{rowLimit, number}} rows. Split it into smaller files.',
    too_complex:
      'It’s too complex to read. Copy the columns that you need into a new file.',
  },
  columns: {
    title: 'Check the columns',
    hint: 'Each detail is read from one column of your file. Change any that look wrong.',
    sheet: 'Sheet',
    sheetHint: 'One sheet is imported at a time.',
    hasHeader: 'The table starts with column names',
    unnamed: 'Column {{letters}}',
    empty: 'This column is empty',
    none: 'Not in my file',
    required: 'Choose the column that holds this.',
    unused_one: 'This column won’t be imported: {{names}}',
    unused_other: 'These columns won’t be imported: {{names}}',
  },
  dateOrder: {
    title: 'Date order',
    question: 'In {{date}}, does the day or the month come first?',
    hint: 'Your answer applies to the whole column.',
    dmy: 'Day first',
    mdy: 'Month first',
  },
  preview: {
    title: 'Ready to import',
    nothingNew: 'Nothing new to import',
    hint: 'Nothing has been saved yet. Select a figure to see only those rows.',
    noRows: 'There are no rows below the column names',
    noRowsHint: 'Fill in the file, save it and choose it again.',
    statuses: {created: 'New', skipped: 'Skipped', invalid: 'Refused'},
    newSpecies_one:
      '{{count, number}} new species will be created too: {{names}}',
    newSpecies_other:
      '{{count, number}} new species will be created too: {{names}}',
  },
  rows: {
    label: 'Rows of the file',
    number: 'Row',
    numbered: 'Row {{rowNumber}}',
    status: 'Outcome',
    reason: 'Reason',
    count_one: '{{count, number}} row',
    count_other: '{{count, number}} rows',
  },
  refused: {
    hint_one:
      '{{count, number}} row is left out. Download it, correct it and import it afterwards.',
    hint_other:
      '{{count, number}} rows are left out. Download them, correct them and import them afterwards.',
    download: 'Download refused rows',
  },
  submit: {
    plants_one: 'Import {{count, number}} plant',
    plants_other: 'Import {{count, number}} plants',
    customers_one: 'Import {{count, number}} customer',
    customers_other: 'Import {{count, number}} customers',
    species_one: 'Import {{count, number}} species',
    species_other: 'Import {{count, number}} species',
  },
  progress: {
    sending: 'Sending your file…',
    storing: 'Saving {{storedCount, number}} of {{totalCount, number}}…',
  },
  result: {
    plants_one: '{{count, number}} plant imported',
    plants_other: '{{count, number}} plants imported',
    customers_one: '{{count, number}} customer imported',
    customers_other: '{{count, number}} customers imported',
    species_one: '{{count, number}} species imported',
    species_other: '{{count, number}} species imported',
    hint: 'New records reach your team’s devices with the next sync.',
    statuses: {created: 'Created', skipped: 'Skipped', invalid: 'Refused'},
    newSpecies_one: '{{count, number}} new species was created too: {{names}}',
    newSpecies_other:
      '{{count, number}} new species were created too: {{names}}',
    view: {
      plants: 'View plants',
      customers: 'View customers',
      species: 'View species',
    },
  },
};
