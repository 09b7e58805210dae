import type {Translation} from '../en';

export const billing: Translation['billing'] = {
  title: 'Abrechnung',
  newRun: 'Neuer Lauf',
  statementTitle: 'Aufstellung {{statementNumber}}',
  statementCount_one: '{{count, number}} Aufstellung',
  statementCount_other: '{{count, number}} Aufstellungen',
  lineCount_one: '{{count, number}} Position',
  lineCount_other: '{{count, number}} Positionen',
  throughDate: 'Bis {{date}}',
  allStatements_one: '{{count, number}} Aufstellung anzeigen',
  allStatements_other: 'Alle {{count, number}} Aufstellungen anzeigen',
  currencyInUse:
    'In der aktuellen Währung wurden schon Aufstellungen erstellt. Sie lässt sich nur ändern, wenn alle storniert sind.',
  status: {issued: 'Erstellt', voided: 'Storniert'},
  mailState: {
    queued: 'Im Versand',
    retrying: 'Verzögert',
    sent: 'Gesendet',
    failed: 'Fehler',
  },
  lineType: {charge: 'Miete', credit: 'Gutschrift', adjustment: 'Anpassung'},
  columns: {
    statementNumber: 'Nummer',
    customerName: 'Kunde',
    periodEndDate: 'Zeitraum bis',
    issueDate: 'Erstellt am',
    status: 'Status',
    mailState: 'E-Mail',
    totalAmount: 'Summe',
    billedThroughDate: 'Abgerechnet bis',
    rentalCount: 'Vermietungen',
    chargeAmount: 'Mieten',
    creditAmount: 'Gutschriften',
    adjustmentAmount: 'Anpassungen',
    plant: 'Pflanze',
    lineType: 'Typ',
    period: 'Zeitraum',
    dayCount: 'Tage',
    unitPrice: 'Pro Tag',
    amount: 'Betrag',
  },
  tiles: {
    readyToBill: 'Abzurechnen bis {{date}}',
    unbilled: 'Nicht abgerechnet bis heute',
    lastRun: 'Letzter Lauf, bis {{date}}',
  },
  list: {
    label: 'Aufstellungen',
    billedAmount: '{{amount}} abgerechnet',
    search: 'Kunde oder Nummer suchen',
    run: 'Abrechnungslauf',
    exportRun: 'Lauf exportieren',
    exportHint:
      'Eine Zeile je Position der angezeigten Aufstellungen, für Ihre Buchhaltungssoftware. Stornierte Aufstellungen sind nicht enthalten.',
    voidedExportHint:
      'Eine Zeile je Position der angezeigten stornierten Aufstellungen. Importieren Sie sie nicht als Rechnungen.',
    emptyTitle: 'Noch keine Aufstellungen',
    emptyHint:
      'Ein Abrechnungslauf erstellt je Kunde eine Aufstellung der noch nicht abgerechneten Miettage.',
  },
  run: {
    title: 'Abrechnungslauf',
    periodEndDate: 'Abrechnen bis',
    periodEndDateError: 'Wählen Sie heute oder einen früheren Tag.',
    startDateHint: 'Tage vor dem {{date}} werden nicht abgerechnet.',
    allCustomers: 'Alle Kunden',
    total: 'Abzurechnende Summe',
    previewLabel: 'Vorschau nach Kunde',
    customerCount_one: '{{count, number}} Kunde',
    customerCount_other: '{{count, number}} Kunden',
    skipped_one:
      '{{count, number}} Kunde ist schon über dieses Datum hinaus abgerechnet und wird ausgelassen.',
    skipped_other:
      '{{count, number}} Kunden sind schon über dieses Datum hinaus abgerechnet und werden ausgelassen.',
    emptyTitle: 'Nichts abzurechnen',
    emptyHint: 'Bis zum {{date}} sind alle Miettage abgerechnet.',
    showStatements: 'Aufstellungen anzeigen',
    firstRunTitle: 'Wurden frühere Tage anderswo abgerechnet?',
    firstRunMessage:
      'Der erste Lauf rechnet jede Vermietung ab ihrem ersten Tag ab. Um frühere Tage auszulassen, legen Sie den Beginn der Abrechnung fest.',
    firstRunAction: 'Einstellungen öffnen',
    unsyncedTitle_one:
      '{{count, number}} Gerät ohne Abgleich seit dem {{date}}',
    unsyncedTitle_other:
      '{{count, number}} Geräte ohne Abgleich seit dem {{date}}',
    unsyncedMessage:
      '{{devices}}. Sie können trotzdem abrechnen: Was später eintrifft, wird im nächsten Lauf berechnet oder gutgeschrieben.',
    lastSync: '{{name}} (letzter Abgleich: {{time}})',
    neverSynced: '{{name}} (noch kein Abgleich)',
    moreDevices_one: '{{count, number}} weiteres',
    moreDevices_other: '{{count, number}} weitere',
    issue_one: '{{count, number}} Aufstellung erstellen',
    issue_other: '{{count, number}} Aufstellungen erstellen',
    confirmTitle_one: '{{count, number}} Aufstellung erstellen?',
    confirmTitle_other: '{{count, number}} Aufstellungen erstellen?',
    confirmMessage:
      'Damit werden {{amount}} bis zum {{date}} abgerechnet. Eine erstellte Aufstellung lässt sich stornieren, aber nicht ändern. An Kunden wird noch nichts gesendet.',
    confirm: 'Erstellen',
    issued_one: '{{count, number}} Aufstellung erstellt',
    issued_other: '{{count, number}} Aufstellungen erstellt',
    outdated:
      'Die Zahlen haben sich seit der Vorschau geändert, daher wurde nichts erstellt. Prüfen Sie zuerst die neuen Zahlen.',
  },
  statement: {
    title: 'Aufstellung',
    issuedBy: 'Erstellt von',
    lines: 'Positionen',
    download: 'Herunterladen',
    mail: 'Per E-Mail',
    mailTitle: 'Aufstellung per E-Mail senden',
    voidedTitle: 'Storniert von {{name}} am {{time}}',
    voidedHint:
      'Die enthaltenen Tage wurden wieder zur Abrechnung freigegeben.',
  },
  runMail: {
    open: 'Aufstellungen senden',
    message:
      'Jeder Kunde erhält seine Aufstellung aus diesem Lauf als PDF. Bereits gesendete Aufstellungen werden übersprungen.',
    send_one: '{{count, number}} Aufstellung senden',
    send_other: '{{count, number}} Aufstellungen senden',
    skipped_one:
      '{{count, number}} Kunde hat keine E-Mail-Adresse und wird übersprungen',
    skipped_other:
      '{{count, number}} Kunden haben keine E-Mail-Adresse und werden übersprungen',
    sending:
      'Wird gesendet… Wenn Sie das Fenster schließen, können Sie den Rest später senden.',
    queued_one: '{{count, number}} Aufstellung ist unterwegs',
    queued_other: '{{count, number}} Aufstellungen sind unterwegs',
    empty: 'In diesem Lauf ist keine Aufstellung mehr zu senden.',
  },
  voiding: {
    keep: 'Behalten',
    open: 'Stornieren',
    title: 'Aufstellung {{statementNumber}} stornieren?',
    message:
      'Sie behält ihre Nummer, und ihre Tage werden im nächsten Lauf erneut abgerechnet. Steht sie schon in Ihrer Buchhaltung, stornieren Sie sie auch dort.',
    reason: 'Grund',
    confirm: 'Stornieren',
    done: 'Aufstellung {{statementNumber}} storniert',
    notLatest:
      'Nur die neueste Aufstellung eines Kunden lässt sich stornieren.',
  },
  correction: {
    title: 'Vermietung korrigieren',
    introduction:
      'Der unterschriebene Beleg und das Protokoll behalten die ursprünglichen Werte. Sind schon Tage abgerechnet, gleicht der nächste Abrechnungslauf die Differenz aus.',
    dailyRate: 'Tagespreis ({{currency}})',
    dailyRateHint: 'Gilt für jeden Tag der Vermietung, von Beginn an.',
    startDate: 'Mietbeginn',
    plannedReturnDate: 'Geplante Rückgabe',
    returnDate: 'Rückgabedatum',
    reason: 'Grund',
    reasonHint: 'Steht im Protokoll; der Kunde sieht ihn nicht.',
    amount: {
      active: 'Betrag bis heute: {{amount}}',
      returned: 'Fälliger Betrag: {{amount}}',
    },
    amountChange: '{{amount}} statt {{previousAmount}}',
    save: 'Korrektur speichern',
    saved: 'Vermietung korrigiert',
    unchanged: 'Ändern Sie zuerst den Preis oder ein Datum.',
    refusal: {
      not_confirmed:
        'Nur eine aktive oder beendete Vermietung lässt sich korrigieren.',
      not_returned: 'Diese Pflanze wurde noch nicht abgeholt.',
      planned_return_before_start:
        'Die geplante Rückgabe darf nicht vor dem Mietbeginn liegen.',
      return_before_start: 'Die Rückgabe darf nicht vor dem Mietbeginn liegen.',
      return_in_future: 'Die Rückgabe darf nicht in der Zukunft liegen.',
      dates_overlap:
        'Diese Pflanze ist seit dem {{startDate}} anderweitig vermietet.',
    },
    closedOverlap:
      'Diese Pflanze war vom {{startDate}} bis zum {{returnDate}} anderweitig vermietet.',
  },
};
