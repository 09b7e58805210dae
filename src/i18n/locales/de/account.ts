import type {Translation} from '../en';

export const account: Translation['account'] = {
  newPassword: 'Neues Passwort',
  passwordHint:
    'Mindestens {{limit}} Zeichen. Ein paar Wörter eignen sich gut.',
  codeHint: 'Er steht in unserer E-Mail an Sie.',
  goToSignIn: 'Zur Anmeldung',
  signedIn: {
    title: 'Sie sind bereits angemeldet',
    message:
      'Melden Sie sich ab, um diesen Link zu nutzen. Nicht gesendete Arbeit bleibt sicher auf diesem Gerät.',
    signOut: 'Abmelden und fortfahren',
    stay: 'Angemeldet bleiben',
  },
  invitation: {
    title: 'Ihrem Team beitreten',
    subtitle: 'Erstellen Sie Ihr Frondlet-Konto.',
    namedTitle: '{{name}} beitreten',
    namedSubtitle: 'Erstellen Sie das Konto für {{email}}.',
    code: 'Einladungscode',
    displayName: 'Ihr Name',
    submit: 'Konto erstellen',
    invalidCode:
      'Dieser Code ist falsch, schon benutzt oder abgelaufen. Prüfen Sie ihn oder bitten Sie Ihren Administrator um eine neue Einladung.',
    emailInUse:
      'Diese Einladung gilt für eine Adresse, die schon ein Frondlet-Konto hat. Lassen Sie sich unter einer anderen Adresse einladen.',
    invalidLinkTitle: 'Diese Einladung ist nicht mehr gültig',
    invalidLinkMessage:
      'Wenn Sie sie schon angenommen haben, melden Sie sich an. Andernfalls bitten Sie Ihren Administrator um eine neue.',
  },
  forgot: {
    title: 'Passwort zurücksetzen',
    subtitle:
      'Wir senden Ihnen per E-Mail einen Link und einen Code für ein neues Passwort.',
    submit: 'E-Mail senden',
    sentTitle: 'Prüfen Sie Ihr Postfach',
    sentMessage:
      'Falls es für {{email}} ein Konto gibt, sind Link und Code unterwegs. Sie gelten {{minutes}} Minuten.',
    enterCode: 'Code eingeben',
    retry: 'Nichts erhalten? Erneut senden',
  },
  reset: {
    title: 'Neues Passwort wählen',
    subtitle: 'Sie werden auf allen Ihren Geräten abgemeldet.',
    code: 'Code zum Zurücksetzen',
    submit: 'Passwort speichern',
    requestCode: 'Neuen Code anfordern',
    invalidCode:
      'Dieser Code ist falsch, schon benutzt oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    success: 'Passwort gespeichert. Melden Sie sich mit dem neuen Passwort an.',
  },
  change: {
    currentPassword: 'Aktuelles Passwort',
    wrongPassword: 'Das ist nicht Ihr aktuelles Passwort.',
    notice:
      'Sie bleiben hier angemeldet und werden auf Ihren anderen Geräten abgemeldet. Nicht gesendete Arbeit bleibt dort bis zur nächsten Anmeldung erhalten.',
    success: 'Passwort geändert',
  },
};
