import type {Translation} from '../en';

export const organisation: Translation['organisation'] = {
  sections: {
    company: 'Entreprise',
    region: 'Région',
    rentals: 'Locations',
    schedule: 'Entretien et facturation',
  },
  name: 'Nom',
  address: 'Adresse',
  addressHint: 'Imprimée sur les bons et les relevés.',
  timeZone: 'Fuseau horaire',
  timeZoneHint: 'Détermine la fin d’un jour de location.',
  currency: 'Devise',
  currencyHint:
    'La changer ne convertit ni les tarifs ni les montants. Elle est figée dès que vous émettez des relevés.',
  language: 'Langue des e-mails et des PDF',
  rentalTerms: 'Conditions de location',
  rentalTermsHint:
    'Les clients les voient avant de signer. Les bons signés gardent les conditions du jour de la signature.',
  careIntervalDays: 'Jours entre deux visites',
  careIntervalDaysHint: 'Pour les espèces sans intervalle propre.',
  billingStartDate: 'Facturer à partir du',
  billingStartDateHint:
    'Les jours de location antérieurs sont considérés comme déjà facturés.',
  saved: 'Réglages enregistrés',
};
