export const customers = {
  add: 'Add customer',
  edit: 'Edit customer',
  picker: {label: 'Customer', addNamed: 'Add customer “{{name}}”'},
  list: {
    search: 'Search customers',
    count_one: '{{count, number}} customer',
    count_other: '{{count, number}} customers',
    activeRentalCount_one: '{{count, number}} active',
    activeRentalCount_other: '{{count, number}} active',
    empty: 'No customers yet',
    emptyHint: 'Add them here, or while you rent out a plant.',
  },
  detail: {
    noContact: 'No contact details yet. Choose Edit to add them.',
    plants: 'Plants now · {{total, number}}',
    noPlants: 'This customer has none of your plants at the moment.',
    extend: 'Extend',
    rentals: 'Rentals · {{total, number}}',
    noRentals: 'No rentals yet. Choose Rent out to start the first one.',
    sort: {startDate: 'Lending date', returnDate: 'Return date'},
    erasureDescription: 'Erase this customer’s personal data',
    erased:
      'This customer’s personal data has been erased. Their rentals keep their dates and amounts.',
  },
  deletion: {
    label: 'Delete customer',
    blocked: 'A customer who has rentals can’t be deleted.',
    title: 'Delete {{name}}?',
    message: 'The customer is removed for everyone in your organisation.',
    done: '{{name}} was deleted',
  },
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
