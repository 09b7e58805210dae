import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  sync: {
    title: 'Abgleich',
    details: 'Details',
    pending: 'Noch zu senden',
    pendingCount_one: '{{count, number}} Datensatz',
    pendingCount_other: '{{count, number}} Datensätze',
    nothingPending: 'Nichts',
    lastSync: 'Letzter Abgleich',
    never: 'Noch nie',
    syncNow: 'Jetzt abgleichen',
  },
  data: 'Daten',
  account: 'Konto',
  signOut: {
    label: 'Abmelden',
    title: 'Trotz nicht gesendeter Arbeit abmelden?',
    message_one:
      '{{count, number}} Datensatz ist noch nicht auf dem Server. Er bleibt auf diesem Gerät und wird bei Ihrer nächsten Anmeldung hier gesendet.',
    message_other:
      '{{count, number}} Datensätze sind noch nicht auf dem Server. Sie bleiben auf diesem Gerät und werden bei Ihrer nächsten Anmeldung hier gesendet.',
  },
  about: {
    version: 'Version {{version}}',
    tagline: 'Topfpflanzen vermieten und pflegen, online wie offline.',
    server: 'Server',
    credits: 'Datenquellen',
    geoNames:
      'Die Ortsnamen stammen von GeoNames (geonames.org), lizenziert unter CC BY 4.0.',
    openAddresses:
      'Straßenadressen stammen, soweit Ihr Server sie hat, von OpenAddresses (openaddresses.io) und den dort genannten Behörden.',
    assets:
      'Die Symbole sind Material Design Icons von Pictogrammers (Apache 2.0). PDFs verwenden Noto Sans (SIL Open Font License).',
  },
};
