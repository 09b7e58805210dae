export const labels = {
  print_one: 'Print label',
  print_other: 'Print labels',
  title_one: 'Print {{count, number}} QR label',
  title_other: 'Print {{count, number}} QR labels',
  paper: 'Paper',
  paperSize: {a4: 'A4', letter: 'US Letter'},
  paperHint:
    '{{labelCount}} labels a sheet, as on {{productName}}. Print at actual size.',
  skipCount: 'Labels to skip',
  skipCountHint: 'For a sheet that is partly used.',
  createPdf: 'Create PDF',
  limitExceeded:
    'One PDF holds up to {{limit, number}} labels. Narrow the list with a search or a filter.',
};
