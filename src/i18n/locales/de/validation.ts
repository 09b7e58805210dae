import type {Translation} from '../en';

export const validation: Translation['validation'] = {
  required: 'Diese Angabe ist erforderlich.',
  invalid: 'Prüfen Sie diese Eingabe.',
  invalidEmail: 'Geben Sie eine E-Mail-Adresse wie name@example.com ein.',
  invalidInteger: 'Geben Sie eine ganze Zahl ein.',
  tooShort: 'Verwenden Sie mindestens {{limit, number}} Zeichen.',
  tooLong: 'Verwenden Sie höchstens {{limit, number}} Zeichen.',
  tooSmall: 'Geben Sie mindestens {{limit, number}} ein.',
  tooLarge: 'Geben Sie höchstens {{limit, number}} ein.',
  reasons: {
    unstorableCharacter:
      'Dieser Text enthält ein unsichtbares Zeichen, das sich nicht speichern lässt. Geben Sie ihn neu ein.',
    invalidMoney: 'Geben Sie einen Betrag wie 2,50 ein.',
    invalidDate: 'Geben Sie ein gültiges Datum ein.',
    invalidTimeZone: 'Wählen Sie eine Zeitzone aus der Liste.',
  },
};
