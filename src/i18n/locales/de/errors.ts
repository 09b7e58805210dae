import type {Translation} from '../en';

export const errors: Translation['errors'] = {
  network:
    'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
  timeout:
    'Der Server hat zu lange nicht geantwortet. Versuchen Sie es erneut.',
  insecure_url: 'Die Serveradresse muss mit https:// beginnen.',
  invalid_request:
    'Der Server hat das nicht angenommen. Prüfen Sie Ihre Eingaben.',
  invalid_credentials: 'E-Mail-Adresse oder Passwort ist falsch.',
  invalid_token:
    'Ihre Anmeldung ist abgelaufen. Bitte melden Sie sich erneut an.',
  user_inactive:
    'Ihr Konto wurde deaktiviert. Wenden Sie sich an Ihren Administrator.',
  plan_inactive: 'Abo inaktiv, wenden Sie sich an Ihren Administrator',
  forbidden: 'Das darf nur ein Administrator.',
  not_found:
    'Der Server kennt diesen Datensatz nicht. Vielleicht ist er noch nicht abgeglichen.',
  last_admin:
    'Ihre Organisation braucht mindestens einen aktiven Administrator.',
  conflict:
    'Jemand hat das inzwischen geändert. Prüfen Sie es und versuchen Sie es erneut.',
  limit_exceeded: 'Das ist zu viel auf einmal.',
  invalid_file: 'Diese Datei ist nicht lesbar.',
  rate_limited:
    'Zu viele Versuche. Warten Sie 15 Minuten und versuchen Sie es erneut.',
  internal_error:
    'Auf dem Server ist ein Problem aufgetreten. Versuchen Sie es gleich noch einmal.',
  service_unavailable:
    'Der Server ist gerade nicht verfügbar. Versuchen Sie es gleich noch einmal.',
  storage_full:
    'Der Gerätespeicher ist voll. Schaffen Sie Platz und versuchen Sie es erneut. Ihre Eingaben sind noch da.',
  storage_unreadable:
    'Das Speichern ist fehlgeschlagen, weil die Daten auf diesem Gerät nicht lesbar sind. Versuchen Sie es erneut. Hilft das nicht, melden Sie sich ab und wieder an; nicht gesendete Arbeit bleibt erhalten.',
  storage_unwritable:
    'Das Speichern auf dem Gerät ist fehlgeschlagen. Falls der Speicher voll ist, schaffen Sie Platz und versuchen Sie es erneut. Ihre Eingaben sind noch da.',
  validation_failed:
    'Das konnte nicht gespeichert werden. Prüfen Sie Ihre Eingaben.',
  missing_documentation:
    'Ein Foto, die Zustandsprüfung oder die Unterschrift fehlt.',
  missing_reference:
    'Das bezieht sich auf einen Datensatz, den es nicht mehr gibt.',
  invalid_transition:
    'Das ist nicht mehr möglich, weil sich der Status geändert hat.',
  plant_already_rented: 'Pflanze bereits von einem anderen Benutzer vermietet',
  plant_not_available: 'Diese Pflanze ist in Pflege oder aussortiert.',
  rental_already_returned: 'Diese Pflanze wurde schon abgeholt.',
  duplicate_plant_code: 'Eine andere Pflanze hat schon diesen Code.',
  in_use: 'Das wird noch verwendet und lässt sich nicht löschen.',
  stale_write: 'Jemand anderes hat eine neuere Version gespeichert.',
  unknown: 'Etwas ist schiefgegangen. Bitte versuchen Sie es erneut.',
};
