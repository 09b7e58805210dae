import type {Translation} from '../en';

export const billing: Translation['billing'] = {
  title: 'Facturation',
  newRun: 'Nouveau cycle',
  statementTitle: 'Relevé {{statementNumber}}',
  statementCount_one: '{{count, number}} relevé',
  statementCount_other: '{{count, number}} relevés',
  lineCount_one: '{{count, number}} ligne',
  lineCount_other: '{{count, number}} lignes',
  throughDate: 'Jusqu’au {{date}}',
  allStatements_one: 'Voir {{count, number}} relevé',
  allStatements_other: 'Voir les {{count, number}} relevés',
  currencyInUse:
    'Des relevés ont été émis dans la devise actuelle\u00a0: elle ne peut changer que s’ils sont tous annulés.',
  status: {issued: 'Émis', voided: 'Annulé'},
  mailState: {
    queued: 'Envoi…',
    retrying: 'Retardé',
    sent: 'Envoyé',
    failed: 'Non envoyé',
  },
  lineType: {charge: 'Location', credit: 'Crédit', adjustment: 'Ajustement'},
  columns: {
    statementNumber: 'Numéro',
    customerName: 'Client',
    periodEndDate: 'Jusqu’au',
    issueDate: 'Émis le',
    status: 'Statut',
    mailState: 'E-mail',
    totalAmount: 'Total',
    billedThroughDate: 'Facturé jusqu’au',
    rentalCount: 'Locations',
    chargeAmount: 'Loyers',
    creditAmount: 'Crédits',
    adjustmentAmount: 'Ajustements',
    plant: 'Plante',
    lineType: 'Type',
    period: 'Période',
    dayCount: 'Jours',
    unitPrice: 'Par jour',
    amount: 'Montant',
  },
  tiles: {
    readyToBill: 'À facturer jusqu’au {{date}}',
    unbilled: 'Non facturé à ce jour',
    lastRun: 'Dernier cycle, jusqu’au {{date}}',
  },
  list: {
    label: 'Relevés',
    billedAmount: '{{amount}} facturés',
    search: 'Client ou numéro',
    run: 'Cycle de facturation',
    exportRun: 'Exporter le cycle',
    exportHint:
      'Toutes les lignes des relevés affichés, pour votre logiciel comptable. Les relevés annulés sont exclus.',
    voidedExportHint:
      'Toutes les lignes des relevés annulés affichés. Ne les importez pas comme factures.',
    emptyTitle: 'Aucun relevé',
    emptyHint:
      'Un cycle de facturation crée un relevé par client pour les jours de location non facturés.',
  },
  run: {
    title: 'Cycle de facturation',
    periodEndDate: 'Facturer jusqu’au',
    periodEndDateError: 'Choisissez aujourd’hui ou un jour passé.',
    startDateHint: 'Les jours avant le {{date}} ne sont pas facturés.',
    allCustomers: 'Tous les clients',
    total: 'Total à facturer',
    previewLabel: 'Aperçu par client',
    customerCount_one: '{{count, number}} client',
    customerCount_other: '{{count, number}} clients',
    skipped_one:
      '{{count, number}} client déjà facturé au-delà de cette date est exclu.',
    skipped_other:
      '{{count, number}} clients déjà facturés au-delà de cette date sont exclus.',
    emptyTitle: 'Rien à facturer',
    emptyHint:
      'Il ne reste aucun jour de location à facturer jusqu’au {{date}}.',
    showStatements: 'Voir les relevés',
    firstRunTitle: 'Les jours précédents ont-ils été facturés ailleurs\u00a0?',
    firstRunMessage:
      'Le premier cycle facture chaque location depuis son premier jour. Pour exclure les jours précédents, indiquez la date de début de facturation.',
    firstRunAction: 'Ouvrir les réglages',
    unsyncedTitle_one:
      '{{count, number}} appareil non synchronisé depuis le {{date}}',
    unsyncedTitle_other:
      '{{count, number}} appareils non synchronisés depuis le {{date}}',
    unsyncedMessage:
      '{{devices}}. Vous pouvez quand même émettre\u00a0: ce qui arrivera plus tard sera facturé ou crédité au prochain cycle.',
    lastSync: '{{name}} (dernière synchro\u00a0: {{time}})',
    neverSynced: '{{name}} (aucune synchro)',
    moreDevices_one: '{{count, number}} autre',
    moreDevices_other: '{{count, number}} autres',
    issue_one: 'Émettre {{count, number}} relevé',
    issue_other: 'Émettre {{count, number}} relevés',
    confirmTitle_one: 'Émettre {{count, number}} relevé\u00a0?',
    confirmTitle_other: 'Émettre {{count, number}} relevés\u00a0?',
    confirmMessage:
      'Vous facturez {{amount}} jusqu’au {{date}}. Un relevé émis peut être annulé, mais pas modifié. Rien n’est encore envoyé aux clients.',
    confirm: 'Émettre',
    issued_one: '{{count, number}} relevé émis',
    issued_other: '{{count, number}} relevés émis',
    outdated:
      'Les montants ont changé depuis l’aperçu, ce cycle n’a donc pas été émis. Vérifiez d’abord les nouveaux montants.',
  },
  statement: {
    title: 'Relevé',
    issuedBy: 'Émis par',
    lines: 'Lignes',
    download: 'Télécharger',
    mail: 'Envoyer le relevé',
    mailTitle: 'Envoyer le relevé par e-mail',
    voidedTitle: 'Annulé par {{name}} le {{time}}',
    voidedHint: 'Ses jours sont redevenus facturables.',
  },
  runMail: {
    open: 'Envoyer les relevés',
    message:
      'Chaque client reçoit son relevé de ce cycle en PDF. Les relevés déjà envoyés sont exclus.',
    send_one: 'Envoyer {{count, number}} relevé',
    send_other: 'Envoyer {{count, number}} relevés',
    skipped_one:
      '{{count, number}} client n’a pas d’adresse e-mail et est exclu',
    skipped_other:
      '{{count, number}} clients n’ont pas d’adresse e-mail et sont exclus',
    sending:
      'Envoi en cours… Si vous fermez cette fenêtre, vous pourrez envoyer le reste plus tard.',
    queued_one: '{{count, number}} relevé est en cours d’envoi',
    queued_other: '{{count, number}} relevés sont en cours d’envoi',
    empty: 'Il ne reste aucun relevé à envoyer pour ce cycle.',
  },
  voiding: {
    keep: 'Conserver',
    open: 'Annuler le relevé',
    title: 'Annuler le relevé {{statementNumber}}\u00a0?',
    message:
      'Il garde son numéro et ses jours seront refacturés au prochain cycle. S’il figure déjà dans votre logiciel comptable, annulez-le aussi dans celui-ci.',
    reason: 'Motif',
    confirm: 'Annuler le relevé',
    done: 'Relevé {{statementNumber}} annulé',
    notLatest: 'Seul le dernier relevé d’un client peut être annulé.',
  },
  correction: {
    title: 'Corriger la location',
    introduction:
      'Le bon signé et le journal conservent les valeurs d’origine. Si des jours sont déjà facturés, le prochain cycle régularise la différence.',
    dailyRate: 'Tarif journalier ({{currency}})',
    dailyRateHint: 'S’applique à chaque jour de la location, depuis son début.',
    startDate: 'Date de début',
    plannedReturnDate: 'Date de retour prévue',
    returnDate: 'Date de retour',
    reason: 'Motif',
    reasonHint: 'Visible dans le journal, pas par le client.',
    amount: {
      active: 'Montant à ce jour\u00a0: {{amount}}',
      returned: 'Montant dû\u00a0: {{amount}}',
    },
    amountChange: '{{amount}} au lieu de {{previousAmount}}',
    save: 'Enregistrer la correction',
    saved: 'Location corrigée',
    unchanged: 'Modifiez d’abord le tarif ou une date.',
    refusal: {
      not_confirmed:
        'Seule une location en cours ou terminée peut être corrigée.',
      not_returned: 'Cette plante n’a pas encore été reprise.',
      planned_return_before_start:
        'Le retour prévu ne peut pas précéder la date de début.',
      return_before_start: 'Le retour ne peut pas précéder la date de début.',
      return_in_future: 'Le retour ne peut pas être dans le futur.',
      dates_overlap: 'Cette plante est louée ailleurs depuis le {{startDate}}.',
    },
    closedOverlap:
      'Cette plante était louée ailleurs du {{startDate}} au {{returnDate}}.',
  },
};
