import type {Translation} from '../en';

export const dataExports: Translation['dataExports'] = {
  title: 'Exportar',
  tableDescription:
    'El archivo contiene todas las filas que coinciden con su búsqueda y sus filtros, en el orden de la tabla.',
  records: '¿Qué desea exportar?',
  contents: {
    plants: 'Código, especie, situación y cliente actual',
    rentals: 'Fechas, tarifas, importes y firmantes',
    careEntries: 'Qué se hizo, cuándo, dónde y quién',
    conditionEntries: 'Valoraciones de planta y maceta, con notas',
    customers: 'Contactos y direcciones de facturación',
    species: 'Nombres, pautas de cuidado y tarifas',
  },
  scope:
    'El archivo abarca todo el historial. Las horas son de la zona horaria {{timeZone}}.',
  format: 'Tipo de archivo',
  formats: {csv: 'CSV', xlsx: 'Excel'},
  formatHints: {
    csv: 'Texto sin formato que leen los programas de contabilidad y cualquier hoja de cálculo.',
    xlsx: 'Ideal para Excel: las fechas, los importes y los códigos como 007 conservan su formato.',
  },
  submit: {csv: 'Exportar archivo CSV', xlsx: 'Exportar archivo Excel'},
  preparing: 'Preparando el archivo…',
  created: '{{fileName}} está listo',
  offline:
    'Para exportar hace falta conexión, porque el archivo incluye el trabajo de todos.',
  unsent_one:
    '{{count, number}} cambio de este dispositivo aún no se ha sincronizado y puede faltar en el archivo.',
  unsent_other:
    '{{count, number}} cambios de este dispositivo aún no se han sincronizado y pueden faltar en el archivo.',
};
