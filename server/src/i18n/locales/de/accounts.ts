import type {ServerTexts} from '../en';

export const accounts: ServerTexts['accounts'] = {
  codeHint: serverUrl =>
    `Geben Sie in der Handy-App die Serveradresse ${serverUrl} und diesen Code ein:`,
  invitation: {
    subject: organisationName => `${organisationName} lädt Sie zu Frondlet ein`,
    introduction: organisationName =>
      `${organisationName} vermietet und pflegt Pflanzen mit Frondlet und lädt Sie ins Team ein. Wählen Sie ein Passwort, um loszulegen.`,
    action: 'Einladung annehmen',
    footnote: dayCount =>
      `Diese Einladung gilt einmal und läuft in ${dayCount} Tagen ab. Wenn Sie sie nicht erwartet haben, können Sie diese E-Mail ignorieren.`,
  },
  passwordReset: {
    subject: 'Setzen Sie Ihr Frondlet-Passwort zurück',
    introduction: organisationName =>
      `Wir haben eine Anfrage erhalten, das Passwort Ihres Kontos bei ${organisationName} zurückzusetzen.`,
    action: 'Neues Passwort wählen',
    footnote: minuteCount =>
      `Dieser Link gilt einmal und läuft in ${minuteCount} Minuten ab. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail; Ihr Passwort bleibt unverändert.`,
  },
};
