import type {Translation} from '../en';

export const organisation: Translation['organisation'] = {
  sections: {
    company: 'Empresa',
    region: 'Región',
    rentals: 'Alquileres',
    schedule: 'Cuidados y liquidaciones',
  },
  name: 'Nombre',
  address: 'Dirección',
  addressHint: 'Se imprime en comprobantes y extractos.',
  timeZone: 'Zona horaria',
  timeZoneHint: 'Determina cuándo termina un día de alquiler.',
  currency: 'Moneda',
  currencyHint:
    'Cambiarla no convierte tarifas ni importes. Queda fijada al emitir extractos.',
  language: 'Idioma de correos y PDF',
  rentalTerms: 'Condiciones de alquiler',
  rentalTermsHint:
    'Los clientes las ven antes de firmar. Los comprobantes firmados conservan las condiciones de ese día.',
  careIntervalDays: 'Días entre visitas',
  careIntervalDaysHint: 'Para especies sin intervalo propio.',
  billingStartDate: 'Liquidar a partir del',
  billingStartDateHint:
    'Los días de alquiler anteriores se consideran ya liquidados.',
  saved: 'Ajustes guardados',
};
