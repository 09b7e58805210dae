import type {Translation} from '../en';

export const validation: Translation['validation'] = {
  required: 'Ce champ est obligatoire.',
  invalid: 'Vérifiez cette saisie.',
  invalidEmail: 'Saisissez une adresse e-mail comme nom@example.com.',
  invalidInteger: 'Saisissez un nombre entier.',
  tooShort: 'Utilisez au moins {{limit, number}} caractères.',
  tooLong: 'Utilisez au plus {{limit, number}} caractères.',
  tooSmall: 'Saisissez {{limit, number}} ou plus.',
  tooLarge: 'Saisissez {{limit, number}} ou moins.',
  reasons: {
    unstorableCharacter:
      'Ce texte contient un caractère invisible qui ne peut pas être enregistré. Saisissez-le à nouveau.',
    invalidMoney: 'Saisissez un montant comme 2,50.',
    invalidDate: 'Saisissez une date valide.',
    invalidTimeZone: 'Choisissez un fuseau horaire dans la liste.',
  },
};
