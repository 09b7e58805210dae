export const sync = {
  title: 'Sync status',
  syncNow: 'Sync now',
  lastSync: 'Last sync: {{time}}',
  neverSynced: 'This device hasn’t finished a sync yet.',
  offline:
    'You’re offline. Keep working: everything is saved on this device and sent when you’re connected again.',
  runFailed: 'The last sync didn’t finish',
  storageFailed:
    'The device’s storage is full or can’t be read. Free some space. If that doesn’t help, sign out and in again; unsent work is kept.',
  problemsHeading: 'Needs your attention',
  pendingHeading: 'Waiting to be sent',
  draftKept: 'Draft and signature kept',
  dismiss: 'Got it',
  empty: {
    title: 'Nothing is waiting',
    hint: 'Everything you’ve saved is on the server.',
  },
  status: {
    waiting: 'Waiting',
    failed: 'Failed',
    conflict: 'Conflict',
  },
  pending: {
    saved: 'Saved on this device',
    location: 'Waiting for the GPS position',
    attempts_one: 'Tried once, will try again',
    attempts_other: 'Tried {{count, number}} times, will try again',
    images_one: 'Record sent, {{count, number}} image to upload',
    images_other: 'Record sent, {{count, number}} images to upload',
  },
  problem: {
    failed: 'The server refused this change. {{reason}}',
    waiting:
      'This depends on a record that the server doesn’t have yet. It’s sent as soon as that record arrives.',
    uploadFailed_one:
      'The record is on the server, but {{count, number}} image couldn’t be uploaded. {{reason}}',
    uploadFailed_other:
      'The record is on the server, but {{count, number}} images couldn’t be uploaded. {{reason}}',
    missingFile: 'The file is no longer on this device.',
    plant_already_rented:
      'Plant already rented by another user. Their handover counts. Yours is kept in the audit log with its signature.',
    plant_not_available:
      'The plant wasn’t available. Your handover is kept in the audit log with its signature.',
    rental_already_returned:
      'A colleague recorded this return first, and theirs counts. Yours is kept in the audit log with its signature.',
    duplicate_plant_code:
      'Another plant already has this code, so the plant didn’t get it. Your other changes were saved.',
    in_use: 'This wasn’t deleted, because other records use it.',
    stale_write:
      'Someone else changed this after you did, and their version counts. Yours is kept in the audit log.',
  },
  duplicateCode: {
    title: 'Rename {{code}}',
    reason: 'A colleague added {{code}} first',
    hint: 'Give your plant a code of its own',
  },
  discard: {
    action: 'Discard',
    title: 'Discard this for good?',
    confirm: 'Discard for good',
    change: 'The change exists only on this device and can’t be brought back.',
    signedRecord:
      'This record and the customer’s signature exist only on this device and can’t be brought back.',
    images: 'The record stays, without the images that couldn’t be uploaded.',
  },
  conflict: {
    title: 'Resolve conflict',
    explanation:
      'Nothing is lost. The handover is kept as a draft with its photos and signature, and isn’t billed until you decide.',
    draftHeading: 'The draft',
    otherHeading: 'The rental that came first',
    openRental: 'Open rental',
    customer: 'Customer',
    dates: 'Dates',
    lender: 'Lender',
    signed: 'Signed by',
    resolutionHeading: 'Resolution',
    question: 'What should happen to the draft?',
    action: {
      assignPlant: 'Use another plant',
      acceptDates: 'Keep this plant',
      cancel: 'Cancel it',
    },
    hint: {
      assignPlant:
        'Choose the plant that the customer really got. The photos and signature move to it.',
      acceptDates:
        'The customer did get this plant. Enter dates that overlap none of its other rentals. If another rental is still open, record its return first.',
      cancel:
        'The customer won’t be billed. The photos and signature stay on record.',
    },
    submit: {
      assignPlant: 'Assign plant',
      acceptDates: 'Accept rental',
      cancel: 'Cancel rental',
    },
    plantId: 'Plant',
    startDate: 'Start date',
    plannedReturnDate: 'Planned return date',
    returnDate: 'Return date',
    note: 'Note',
    needsConnection: 'This needs a connection.',
    notPermitted: 'Only the lender or an administrator can resolve this.',
    cancelDialog: {
      title: 'Cancel this rental?',
      confirm: 'Yes, cancel it',
      keep: 'Keep draft',
    },
    refusal: {
      overlap:
        'This plant was on another rental from {{startDate}} to {{returnDate}}.',
      stillRented: 'This plant has been on another rental since {{startDate}}.',
      invalidDates: 'The return date can’t be before the start date.',
      unavailable: 'This plant is rented, in care or retired.',
    },
    resolved: 'Conflict resolved',
    outcome: {
      draft: 'The rental is a draft.',
      active: 'The rental is active.',
      returned: 'The rental is recorded as returned.',
      cancelled: 'The rental is cancelled.',
    },
  },
  badge: {
    label: 'Sync status: {{status}}',
    pending_one: '{{count, number}} pending',
    pending_other: '{{count, number}} pending',
    attention_one: '{{count, number}} to review',
    attention_other: '{{count, number}} to review',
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
      '{{count, number}} of your rentals are kept as drafts, with their photos and signatures.',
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
      'Frondlet needs a connection within {{count, number}} days to check your organisation’s plan.',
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
