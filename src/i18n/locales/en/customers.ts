export const customers = {
  add: 'Add customer',
  picker: {label: 'Customer', addNamed: 'Add customer “{{name}}”'},
  fields: {
    name: 'Name',
    contact: 'Contact',
    email: 'E-mail address',
    billingAddress: 'Billing address',
  },
  form: {
    contactHint: 'Who to ask for, and their phone number.',
    emailHint: 'For receipts and statements.',
  },
};
