export const validation = {
  required: 'This is required.',
  invalid: 'Check this entry.',
  invalidEmail: 'Enter an e-mail address such as name@example.com.',
  invalidInteger: 'Enter a whole number.',
  tooShort: 'Use at least {{limit, number}} characters.',
  tooLong: 'Use at most {{limit, number}} characters.',
  tooSmall: 'Enter {{limit, number}} or more.',
  tooLarge: 'Enter {{limit, number}} or less.',
  reasons: {
    unstorableCharacter:
      'This text contains a hidden character that can’t be saved. Type it again.',
    invalidMoney: 'Enter an amount such as 2.50.',
    invalidDate: 'Enter a valid date.',
    invalidTimeZone: 'Choose a time zone from the list.',
  },
};
