import type {Translation} from '../en';

export const mail: Translation['mail'] = {
  recipient: 'Destinataire',
  hint: 'Les réponses arrivent à votre adresse e-mail.',
  send: 'Envoyer',
  state: {
    queued: 'En cours d’envoi à {{recipient}}.',
    retrying: 'Pas encore envoyé à {{recipient}}. Frondlet continue d’essayer.',
    sent: 'Envoyé à {{recipient}} le {{time}}.',
    failed:
      'L’e-mail n’a pas pu être envoyé à {{recipient}}. Vérifiez l’adresse et renvoyez-le.',
  },
};
