export const care = {
  fields: {plantRating: 'Plant', potRating: 'Pot', note: 'Note'},
};
