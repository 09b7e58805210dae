import type {Translation} from '../en';

export const mail: Translation['mail'] = {
  recipient: 'Senden an',
  hint: 'Antworten gehen an Ihre eigene E-Mail-Adresse.',
  send: 'Senden',
  state: {
    queued: 'Unterwegs an {{recipient}}.',
    retrying:
      'Noch nicht an {{recipient}} gesendet. Frondlet versucht es weiter.',
    sent: 'Am {{time}} an {{recipient}} gesendet.',
    failed:
      'Die E-Mail an {{recipient}} konnte nicht gesendet werden. Prüfen Sie die Adresse und senden Sie sie erneut.',
  },
};
