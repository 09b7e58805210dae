export const location = {
  address: 'Address',
  approximateAddress: 'Near {{address}}',
  accuracy: '±{{metres, number}}\u00a0m',
  notRecorded: 'Not recorded',
  refresh: 'Find my position again',
  openSettings: 'Allow location in Settings',
  earlierAddresses: 'Earlier deliveries',
  source: {gps: 'GPS', manual: 'Entered by hand'},
  hint: {
    locating: 'Finding your position… You don’t have to wait for it.',
    ok: 'Filled in from your position. You can change it.',
    approximate:
      'Approximate: this is the nearest town. Add the street if you know it.',
    coordinatesOnly: 'Position found. The address is looked up when you sync.',
    denied: 'Location access is off. You can type the address.',
    unavailable: 'Your position isn’t available. You can type the address.',
    timeout: 'There’s no GPS signal here. You can type the address.',
  },
};
