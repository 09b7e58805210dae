export const plants = {
  form: {
    restored: 'What you entered last time wasn’t saved, so it’s still here.',
    startOver: 'Start over',
  },
};
