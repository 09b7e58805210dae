export const privacy = {
  add: 'Add a request',
  note: 'Note',
  subjectType: {customer: 'Customer', user: 'User'},
  removedSubject: {customer: 'Deleted customer', user: 'Deleted user'},
  state: {open: 'Open', completed: 'Erased', rejected: 'Rejected'},
  empty: {
    title: 'No deletion requests',
    hint: 'Requests from your users appear here. Add one when a customer asks for their data to be erased.',
  },
  form: {
    introduction:
      'An administrator reviews each request. Nothing is erased until then.',
    subjectType: 'Whose data?',
    submit: 'Send request',
    openRequest: 'Open the request',
    existingRequest: {
      open: 'Deletion was requested on {{time}} and is waiting for review.',
      completed: 'This data was erased on {{time}}.',
      rejected: 'An earlier request was rejected on {{time}}.',
    },
  },
  detail: {
    title: 'Deletion request',
    name: 'Name',
    address: 'Address',
    requestedBy: 'Requested by',
    requestedAt: 'Requested on',
    resolvedAt: 'Closed on',
    unsent:
      'The request is saved on this device. You can review it as soon as it has synced.',
    completed:
      'The personal data has been erased from the server. Each device removes its copy at its next sync.',
  },
  scope: {
    erased: 'What will be erased',
    kept: 'What stays',
    customer: {
      identity: 'Name, contact details and billing address',
      records:
        'Addresses, positions, notes, signatures and photos of their rentals and care visits',
      kept: 'Rentals and statements, without names, with their numbers, dates and amounts',
    },
    user: {
      identity: 'Name and e-mail address',
      records: 'Password and sign-in times. The account is closed for good.',
      kept: 'Rentals, care and condition entries, without the name of who recorded them',
    },
    rentalCount_one: 'Addresses and positions of {{count, number}} rental',
    rentalCount_other: 'Addresses and positions of {{count, number}} rentals',
    entryCount_one:
      'Note and location of {{count, number}} care or condition entry',
    entryCount_other:
      'Notes and locations of {{count, number}} care and condition entries',
    signatureCount_one: '{{count, number}} signature, with the signer’s name',
    signatureCount_other:
      '{{count, number}} signatures, with the signers’ names',
    photoCount_one: '{{count, number}} photo',
    photoCount_other: '{{count, number}} photos',
    copies: 'Copies in the audit log, in unsent e-mails and on synced devices',
    otherNotes:
      'Anything typed into other records, such as a plant’s own notes',
  },
  blocked: {
    title: 'This data can’t be erased yet',
    activeRentals_one:
      'The customer still has {{count, number}} plant. Collect it first.',
    activeRentals_other:
      'The customer still has {{count, number}} plants. Collect them first.',
    openCustomer: 'Open the customer',
    lastAdmin:
      'This is your only active administrator. Make someone else an admin first.',
    openUsers: 'Open Users',
  },
  complete: {
    label: 'Erase data',
    title: 'Erase the data of {{name}}?',
    message: 'This can’t be undone.',
    success: 'Personal data erased',
  },
  reject: {
    label: 'Reject',
    title: 'Reject this request?',
    message: 'The request is closed and nothing is erased.',
    success: 'Request rejected',
  },
};
