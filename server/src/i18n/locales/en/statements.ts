export const statements = {
  title: (statementNumber: number): string => `Statement ${statementNumber}`,
  voidedTitle: (statementNumber: number): string =>
    `Statement ${statementNumber} (void)`,
  voidedNotice: (date: string): string =>
    `This statement was voided on ${date}. Please disregard it.`,
  erased: 'Erased on request',
  total: 'Total',
  creditTotal: 'Total in your favour',
  footnote:
    'This statement is not an invoice, and no tax has been added. The first and the last day of each period both count.',
  status: {issued: 'Issued', voided: 'Voided'},
  lineType: {charge: 'Charge', credit: 'Credit', adjustment: 'Adjustment'},
  lineDescription: {
    charge: 'Plant hire',
    credit: 'Credit for days billed earlier',
    adjustment: 'Adjustment of the daily rate',
  },
  exportTitle: 'Statements',
  columns: {
    statementNumber: 'Statement number',
    issueDate: 'Statement date',
    periodEndDate: 'Billed through',
    customerName: 'Customer',
    billingAddress: 'Billing address',
    customerEmail: 'E-mail',
    description: 'Description',
    quantity: 'Quantity',
    unitPrice: 'Unit price',
    amount: 'Amount',
    currency: 'Currency',
    lineType: 'Line type',
    fromDate: 'From',
    toDate: 'To',
    plantCode: 'Plant',
    status: 'Status',
    dayCount: 'Days',
    dailyPrice: 'Per day',
  },
  mail: {
    subject: (statementNumber: number, organisationName: string): string =>
      `Statement ${statementNumber} from ${organisationName}`,
    introduction: (periodEndDate: string, totalAmount: string): string =>
      `Attached is your plant hire statement through ${periodEndDate}. Its total is ${totalAmount}. It is not an invoice.`,
  },
};
