import type {Translation} from '../en';

export const users: Translation['users'] = {
  userCount_one: '{{count, number}} Benutzer',
  userCount_other: '{{count, number}} Benutzer',
  invitationCount_one: '{{count, number}} offene Einladung',
  invitationCount_other: '{{count, number}} offene Einladungen',
  ownName: '{{name}} (Sie)',
  deactivated: 'Deaktiviert',
  lastSignIn: 'Letzte Anmeldung: {{time}}',
  lastSync: 'Letzter Abgleich: {{time}}',
  never: 'nie',
  lastAdminHint:
    'Um dieses Konto zu ändern, machen Sie zuerst jemand anderen zum Admin.',
  ownAccountWarning:
    'Das ist Ihr eigenes Konto. Nur ein anderer Administrator kann die Änderung rückgängig machen.',
  actions: {
    makeAdmin: {
      label: 'Zum Admin machen',
      title: '{{name}} zum Admin machen?',
      message:
        'Die Person kann dann Benutzer, Abrechnung und Einstellungen verwalten sowie Daten exportieren und löschen.',
      success: '{{name}} ist jetzt Admin',
    },
    makeStaff: {
      label: 'Zum Mitarbeiter machen',
      title: '{{name}} zum Mitarbeiter machen?',
      message:
        'Die Person arbeitet weiter mit Pflanzen und Vermietungen, kann aber Benutzer, Abrechnung und Einstellungen nicht mehr verwalten.',
      success: '{{name}} hat jetzt die Rolle Mitarbeiter',
    },
    deactivate: {
      label: 'Deaktivieren',
      title: '{{name}} deaktivieren?',
      message:
        'Die Person wird beim nächsten Abgleich abgemeldet, ihre Datensätze bleiben. Letzter Abgleich: {{lastSync}}. Spätere Arbeit wartet auf ihrem Gerät, bis Sie das Konto reaktivieren.',
      success: '{{name}} wurde deaktiviert',
    },
    reactivate: {
      label: 'Reaktivieren',
      title: '{{name}} reaktivieren?',
      message: 'Die Person kann sich wieder mit ihrem Passwort anmelden.',
      success: '{{name}} kann sich wieder anmelden',
    },
  },
  invite: {
    open: 'Einladen',
    title: 'Teammitglied einladen',
    hint: 'Die Person erhält einen Link und einen Code, die {{days}} Tage gelten.',
    role: 'Rolle',
    submit: 'Einladung senden',
    emailInUse: 'Einer Ihrer Benutzer hat schon diese Adresse.',
    success: 'Einladung an {{email}} wird gesendet',
  },
  roleHints: {
    staff: 'Vermietet und pflegt Pflanzen und holt sie ab.',
    admin:
      'Verwaltet außerdem Benutzer, Abrechnung, Importe, Exporte und Einstellungen.',
  },
  invitationStatus: {
    queued: 'Im Versand',
    retrying: 'Verzögert',
    sent: 'Gesendet',
    failed: 'Fehler',
    expired: 'Abgelaufen',
  },
  expiresAt: 'Gültig bis {{time}}',
  expiredAt: 'Abgelaufen am {{time}}',
  mailProblem: {
    retrying:
      'Die E-Mail wurde noch nicht gesendet. Frondlet versucht es weiter.',
    failed: 'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse.',
  },
  resend: 'Erneut senden',
  revoke: {
    label: 'Widerrufen',
    title: 'Diese Einladung widerrufen?',
    message: 'Der Link und der Code für {{email}} werden ungültig.',
    success: 'Einladung widerrufen',
  },
};
