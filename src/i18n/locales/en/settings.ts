export const settings = {
  sync: {
    title: 'Sync',
    details: 'Details',
    pending: 'Waiting to be sent',
    pendingCount_one: '{{count, number}} record',
    pendingCount_other: '{{count, number}} records',
    nothingPending: 'Nothing',
    lastSync: 'Last sync',
    never: 'Not yet',
    syncNow: 'Sync now',
  },
  data: 'Data',
  account: 'Account',
  signOut: {
    label: 'Sign out',
    title: 'Sign out with unsent work?',
    message_one:
      '{{count, number}} record hasn’t reached the server yet. It stays on this device and is sent when you next sign in here.',
    message_other:
      '{{count, number}} records haven’t reached the server yet. They stay on this device and are sent when you next sign in here.',
  },
  about: {
    version: 'Version {{version}}',
    tagline: 'Rent out potted plants and care for them, online or offline.',
    server: 'Server',
    credits: 'Data credits',
    geoNames:
      'Town and city names come from GeoNames (geonames.org), licensed under CC BY 4.0.',
    openAddresses:
      'Street addresses, where your server has them, come from OpenAddresses (openaddresses.io) and the authorities that it credits.',
    assets:
      'Icons are Material Design Icons by Pictogrammers (Apache 2.0). PDFs use Noto Sans (SIL Open Font License).',
  },
};
