import type {Translation} from '../en';

export const auth: Translation['auth'] = {
  subtitle: 'Melden Sie sich an, um Ihre Pflanzen zu vermieten und zu pflegen.',
  email: 'E-Mail-Adresse',
  password: 'Passwort',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  forgotPassword: 'Passwort vergessen?',
  acceptInvitation: 'Ich habe einen Einladungscode',
  server: {
    label: 'Serveradresse',
    hint: 'Sie steht in Ihrer Einladung. Sonst hilft Ihr Administrator.',
    current: 'Server: {{host}}',
    change: 'Ändern',
    changeLabel: 'Serveradresse ändern',
    invalid: 'Geben Sie eine Adresse wie https://pflanzen.example.com ein.',
  },
  unsent: {
    title_one: '{{count, number}} gespeicherte Änderung noch nicht gesendet',
    title_other:
      '{{count, number}} gespeicherte Änderungen noch nicht gesendet',
    message:
      'Die Arbeit ist auf diesem Gerät sicher und wird gesendet, sobald sich {{email}} anmeldet.',
    otherServer:
      'Die Arbeit ist auf diesem Gerät sicher und wird gesendet, sobald sich {{email}} bei {{host}} anmeldet.',
    erasedUser: 'Das Konto, das sie gespeichert hat, wurde gelöscht.',
  },
  blocked: {
    planInactive: {
      title: 'Abo inaktiv, wenden Sie sich an Ihren Administrator',
      message:
        'Ihre gespeicherte Arbeit ist auf diesem Gerät sicher und wird gesendet, sobald das Abo wieder aktiv ist.',
    },
    planCheckOverdue: {
      title: 'Gehen Sie online, um fortzufahren',
      message:
        'Frondlet prüft das Abo Ihrer Organisation nach 7 Tagen offline oder wenn die Uhr des Geräts zurückgestellt wurde. Ihre gespeicherte Arbeit ist auf diesem Gerät sicher.',
    },
    storeUnreadable: {
      title: 'Die Daten auf diesem Gerät sind nicht lesbar',
      message:
        'Es wurde nichts gelöscht. Aktualisieren Sie die App und versuchen Sie es erneut. Hilft das nicht, melden Sie sich ab und wieder an, um die Daten neu zu laden; nicht gesendete Arbeit bleibt erhalten.',
    },
    unchanged: 'Noch keine Änderung. Frondlet prüft weiter.',
  },
};
