export const organisation = {
  sections: {
    company: 'Company',
    region: 'Region',
    rentals: 'Rentals',
    schedule: 'Care and billing',
  },
  name: 'Name',
  address: 'Address',
  addressHint: 'Printed on receipts and statements.',
  timeZone: 'Time zone',
  timeZoneHint: 'Decides when a rental day ends.',
  currency: 'Currency',
  currencyHint:
    'Changing it converts no rates or amounts. It’s fixed once you issue statements.',
  language: 'Language of e-mails and PDFs',
  rentalTerms: 'Rental terms',
  rentalTermsHint:
    'Customers see these before they sign. Signed receipts keep the terms of their day.',
  careIntervalDays: 'Days between care visits',
  careIntervalDaysHint: 'For species that have no interval of their own.',
  billingStartDate: 'Start billing from',
  billingStartDateHint: 'Earlier rental days count as already billed.',
  saved: 'Settings saved',
};
