import type {Translation} from '../en';

export const imports: Translation['imports'] = {
  title: 'Import',
  titles: {
    plants: 'Pflanzen importieren',
    customers: 'Kunden importieren',
    species: 'Arten importieren',
  },
  steps: {
    file: 'Datei',
    columns: 'Spalten',
    preview: 'Vorschau',
    result: 'Ergebnis',
  },
  offline:
    'Der Import braucht eine Verbindung, damit Duplikate erkannt werden.',
  failed:
    '{{reason}} Sie können erneut importieren: Nichts wird doppelt angelegt.',
  otherFile: 'Andere Datei',
  fields: {
    code: 'Code',
    species: 'Art',
    potDescription: 'Topfbeschreibung',
    purchaseDate: 'Kaufdatum',
    notes: 'Notizen',
    name: 'Name',
    contact: 'Kontakt',
    email: 'E-Mail',
    billingAddress: 'Rechnungsadresse',
    commonName: 'Name',
    botanicalName: 'Botanischer Name',
    careNotes: 'Pflegehinweise',
    defaultDailyRate: 'Standard-Tagespreis',
    careIntervalDays: 'Pflegeintervall in Tagen',
  },
  file: {
    collection: 'Was enthält Ihre Datei?',
    requirements: {
      plants:
        'Jede Pflanze braucht einen Code und eine Art. Topf, Kaufdatum und Notizen sind optional.',
      customers:
        'Jeder Kunde braucht einen Namen. Kontakt, E-Mail und Rechnungsadresse sind optional.',
      species:
        'Jede Art braucht einen Namen. Botanischer Name, Pflegehinweise, Tagespreis und Pflegeintervall sind optional.',
    },
    drop: 'Tabelle hier ablegen',
    choose: 'Datei auswählen',
    limits:
      'Excel (.xlsx) oder CSV, bis {{megabytes}} MB und {{rowLimit, number}} Zeilen',
    problem: '{{fileName}} lässt sich nicht importieren',
  },
  template: {
    title: 'Noch keine Tabelle?',
    hint: 'Füllen Sie eine Vorlage mit den passenden Spalten aus und importieren Sie sie hier.',
    xlsx: 'Excel-Vorlage',
    csv: 'CSV-Vorlage',
  },
  fileProblems: {
    legacy_workbook:
      'Die Datei hat das alte Excel-Format (.xls). Öffnen Sie sie in Excel und wählen Sie „Speichern unter“, dann „Excel-Arbeitsmappe (.xlsx)“ oder CSV.',
    encrypted_workbook:
      'Die Datei ist passwortgeschützt. Speichern Sie eine Kopie ohne Passwort und importieren Sie diese.',
    damaged_workbook:
      'Die Arbeitsmappe ist beschädigt oder unvollständig. Öffnen Sie sie in Ihrer Tabellenkalkulation und speichern Sie sie erneut als .xlsx oder CSV.',
    pdf: 'Die Datei ist ein PDF. Öffnen Sie die ursprüngliche Tabelle und speichern Sie diese als .xlsx oder CSV.',
    unsupported_format:
      'Das ist keine Excel- (.xlsx) oder CSV-Datei. Öffnen Sie sie in Ihrer Tabellenkalkulation und speichern oder exportieren Sie sie in einem dieser Formate.',
    unclosed_quote:
      'Ein Wert in Zeile {{rowNumber}} beginnt mit einem Anführungszeichen ("), endet aber ohne. Ergänzen oder entfernen Sie das Zeichen und versuchen Sie es erneut.',
    no_rows:
      'Die Datei ist leer. Prüfen Sie, ob Sie Ihre Änderungen gespeichert und die richtige Datei gewählt haben.',
    too_many_bytes:
      'Die Datei ist größer als {{megabytes}} MB. Entfernen Sie Bilder oder teilen Sie sie in kleinere Dateien auf.',
    too_many_unpacked_bytes:
      'Der Inhalt ist größer als {{unpackedMegabytes}} MB. Speichern Sie das benötigte Blatt als CSV.',
    too_many_rows:
      'Die Datei hat mehr als {{rowLimit, number}} Zeilen. Teilen Sie sie in kleinere Dateien auf.',
    too_complex:
      'Die Datei ist zu komplex. Kopieren Sie die benötigten Spalten in eine neue Datei.',
  },
  columns: {
    title: 'Spalten prüfen',
    hint: 'Jede Angabe wird aus einer Spalte Ihrer Datei gelesen. Ändern Sie, was nicht passt.',
    sheet: 'Blatt',
    sheetHint: 'Es wird jeweils ein Blatt importiert.',
    hasHeader: 'Die Tabelle beginnt mit Spaltennamen',
    unnamed: 'Spalte {{letters}}',
    empty: 'Diese Spalte ist leer',
    none: 'Nicht in meiner Datei',
    required: 'Wählen Sie die Spalte mit dieser Angabe.',
    unused_one: 'Diese Spalte wird nicht importiert: {{names}}',
    unused_other: 'Diese Spalten werden nicht importiert: {{names}}',
  },
  dateOrder: {
    title: 'Datumsformat',
    question: 'Steht in {{date}} der Tag oder der Monat zuerst?',
    hint: 'Ihre Antwort gilt für die ganze Spalte.',
    dmy: 'Tag zuerst',
    mdy: 'Monat zuerst',
  },
  preview: {
    title: 'Bereit zum Import',
    nothingNew: 'Nichts Neues zu importieren',
    hint: 'Noch ist nichts gespeichert. Wählen Sie eine Zahl, um nur diese Zeilen zu sehen.',
    noRows: 'Unter den Spaltennamen stehen keine Zeilen',
    noRowsHint:
      'Füllen Sie die Datei aus, speichern Sie sie und wählen Sie sie erneut.',
    statuses: {created: 'Neu', skipped: 'Ausgelassen', invalid: 'Abgelehnt'},
    newSpecies_one:
      'Außerdem wird {{count, number}} neue Art angelegt: {{names}}',
    newSpecies_other:
      'Außerdem werden {{count, number}} neue Arten angelegt: {{names}}',
  },
  rows: {
    label: 'Zeilen der Datei',
    number: 'Zeile',
    numbered: 'Zeile {{rowNumber}}',
    status: 'Ergebnis',
    reason: 'Grund',
    count_one: '{{count, number}} Zeile',
    count_other: '{{count, number}} Zeilen',
  },
  refused: {
    hint_one:
      '{{count, number}} Zeile wird nicht übernommen. Laden Sie sie herunter, um sie zu korrigieren und danach zu importieren.',
    hint_other:
      '{{count, number}} Zeilen werden nicht übernommen. Laden Sie sie herunter, um sie zu korrigieren und danach zu importieren.',
    download: 'Abgelehnte Zeilen herunterladen',
  },
  submit: {
    plants_one: '{{count, number}} Pflanze importieren',
    plants_other: '{{count, number}} Pflanzen importieren',
    customers_one: '{{count, number}} Kunden importieren',
    customers_other: '{{count, number}} Kunden importieren',
    species_one: '{{count, number}} Art importieren',
    species_other: '{{count, number}} Arten importieren',
  },
  progress: {
    sending: 'Datei wird gesendet…',
    storing: '{{storedCount, number}} von {{totalCount, number}} gespeichert…',
  },
  result: {
    plants_one: '{{count, number}} Pflanze importiert',
    plants_other: '{{count, number}} Pflanzen importiert',
    customers_one: '{{count, number}} Kunde importiert',
    customers_other: '{{count, number}} Kunden importiert',
    species_one: '{{count, number}} Art importiert',
    species_other: '{{count, number}} Arten importiert',
    hint: 'Neue Datensätze erreichen die Geräte Ihres Teams beim nächsten Abgleich.',
    statuses: {
      created: 'Angelegt',
      skipped: 'Ausgelassen',
      invalid: 'Abgelehnt',
    },
    newSpecies_one:
      'Außerdem wurde {{count, number}} neue Art angelegt: {{names}}',
    newSpecies_other:
      'Außerdem wurden {{count, number}} neue Arten angelegt: {{names}}',
    view: {
      plants: 'Zu den Pflanzen',
      customers: 'Zu den Kunden',
      species: 'Zu den Arten',
    },
  },
};
