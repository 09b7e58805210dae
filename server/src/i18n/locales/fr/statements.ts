import type {ServerTexts} from '../en';

export const statements: ServerTexts['statements'] = {
  title: statementNumber => `Relevé ${statementNumber}`,
  voidedTitle: statementNumber => `Relevé ${statementNumber} (annulé)`,
  voidedNotice: date =>
    `Ce relevé a été annulé le ${date}. Merci de ne pas en tenir compte.`,
  erased: 'Effacé sur demande',
  total: 'Total',
  creditTotal: 'Total en votre faveur',
  footnote:
    'Ce relevé n’est pas une facture et aucune taxe n’a été ajoutée. Le premier et le dernier jour de chaque période sont comptés.',
  status: {issued: 'Émis', voided: 'Annulé'},
  lineType: {charge: 'Location', credit: 'Crédit', adjustment: 'Ajustement'},
  lineDescription: {
    charge: 'Location de plantes',
    credit: 'Crédit pour des jours déjà facturés',
    adjustment: 'Ajustement du tarif journalier',
  },
  exportTitle: 'Relevés',
  columns: {
    statementNumber: 'Numéro du relevé',
    issueDate: 'Date du relevé',
    periodEndDate: 'Arrêté au',
    customerName: 'Client',
    billingAddress: 'Adresse de facturation',
    customerEmail: 'E-mail',
    description: 'Désignation',
    quantity: 'Quantité',
    unitPrice: 'Prix unitaire',
    amount: 'Montant',
    currency: 'Devise',
    lineType: 'Type de ligne',
    fromDate: 'Du',
    toDate: 'Au',
    plantCode: 'Plante',
    status: 'Statut',
    dayCount: 'Jours',
    dailyPrice: 'Par jour',
  },
  mail: {
    subject: (statementNumber, organisationName) =>
      `Relevé ${statementNumber} – ${organisationName}`,
    introduction: (periodEndDate, totalAmount) =>
      `Veuillez trouver ci-joint votre relevé de location de plantes arrêté au ${periodEndDate}. Son total est de ${totalAmount}. Ce n’est pas une facture.`,
  },
};
