import type {Translation} from '../en';

export const validation: Translation['validation'] = {
  required: 'Este campo es obligatorio.',
  invalid: 'Revise este dato.',
  invalidEmail: 'Introduzca un correo como nombre@example.com.',
  invalidInteger: 'Introduzca un número entero.',
  tooShort: 'Use al menos {{limit, number}} caracteres.',
  tooLong: 'Use como máximo {{limit, number}} caracteres.',
  tooSmall: 'Introduzca {{limit, number}} o más.',
  tooLarge: 'Introduzca {{limit, number}} o menos.',
  reasons: {
    unstorableCharacter:
      'Este texto contiene un carácter oculto que no puede guardarse. Escríbalo de nuevo.',
    invalidMoney: 'Introduzca un importe como 2,50.',
    invalidDate: 'Introduzca una fecha válida.',
    invalidTimeZone: 'Elija una zona horaria de la lista.',
  },
};
