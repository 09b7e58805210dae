export const sync = {
  badge: {
    label: 'Sync status: {{status}}',
    pending_one: '{{count}} pending',
    pending_other: '{{count}} pending',
    attention_one: '{{count}} to review',
    attention_other: '{{count}} to review',
    offline: 'Offline',
    failed: 'Not synced',
    loading: 'Syncing',
    synced: 'Synced',
  },
  firstSync: {
    plants: 'Downloading plants and customers',
    rentals: 'Downloading rentals',
    history: 'Downloading recent care history',
    received: 'Records so far: {{total}}',
    paused: 'Paused. The download continues where it stopped.',
  },
  alert: {
    rejectedRentals_one:
      'Your rental of {{code}} is kept as a draft, with its photos and signature.',
    rejectedRentals_other:
      '{{count}} of your rentals are kept as drafts, with their photos and signatures.',
    notApplied: 'Not applied: {{action}}',
    failed: 'The server refused it. It’s still on this device.',
    review: 'Review',
    later: 'Later',
  },
  plan: {
    title: 'Go online soon',
    message_one:
      'Frondlet needs a connection within a day to check your organisation’s plan.',
    message_other:
      'Frondlet needs a connection within {{count}} days to check your organisation’s plan.',
  },
  kind: {
    savePlant: 'Plant',
    retirePlant: 'Retired plant',
    deletePlant: 'Deleted plant',
    saveSpecies: 'Species',
    deleteSpecies: 'Deleted species',
    saveCustomer: 'Customer',
    deleteCustomer: 'Deleted customer',
    saveRentalDraft: 'Rental draft',
    cancelRental: 'Cancelled draft',
    rentOut: 'Handover',
    returnRental: 'Return',
    extendRental: 'Rental change',
    replacePlant: 'Replacement',
    recordCare: 'Care',
    logCondition: 'Condition check',
    deleteEntries: 'Deleted entry',
    requestDeletion: 'Data deletion request',
  },
};
