import type {Translation} from '../en';

export const mail: Translation['mail'] = {
  recipient: 'Enviar a',
  hint: 'Las respuestas llegan a su propio correo.',
  send: 'Enviar',
  state: {
    queued: 'Enviando a {{recipient}}.',
    retrying:
      'Aún no se ha enviado a {{recipient}}. Frondlet sigue intentándolo.',
    sent: 'Enviado a {{recipient}} el {{time}}.',
    failed:
      'No se ha podido enviar el correo a {{recipient}}. Compruebe la dirección y envíelo de nuevo.',
  },
};
