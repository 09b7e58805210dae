export const rentals = {
  noCustomer: 'No customer yet',
  conflict: {chip: 'Conflict'},
};
