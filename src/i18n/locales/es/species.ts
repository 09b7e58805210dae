import type {Translation} from '../en';

export const species: Translation['species'] = {
  add: 'Añadir especie',
  picker: {label: 'Especie', addNamed: 'Añadir especie «{{name}}»'},
  showPlants: 'Plantas de esta especie',
  list: {
    search: 'Buscar especies',
    count_one: '{{count, number}} especie',
    count_other: '{{count, number}} especies',
    empty: 'Aún no hay especies',
    emptyHint:
      'Una especie reúne el nombre, las pautas de cuidado y la tarifa que comparten sus plantas.',
  },
  deletion: {
    label: 'Eliminar especie',
    blocked: 'Una especie con plantas no puede eliminarse.',
    title: '¿Eliminar {{name}}?',
    message: 'La especie se elimina para toda su organización.',
    done: 'Se ha eliminado {{name}}',
  },
  merge: {
    label: 'Fusionar con otra especie',
    hint: 'Para un duplicado: sus plantas pasan a la especie que conserve.',
    offline: 'Para fusionar hace falta conexión.',
    pickerTitle: 'Especie que se conserva',
    title: '¿Fusionar {{source}} con {{target}}?',
    message_one:
      '{{count, number}} planta pasa a {{target}}, junto con los datos que le falten a {{target}}. {{source}} se elimina. No se puede deshacer.',
    message_other:
      '{{count, number}} plantas pasan a {{target}}, junto con los datos que le falten a {{target}}. {{source}} se elimina. No se puede deshacer.',
    confirm: 'Fusionar',
    done: '{{source}} se ha fusionado con {{target}}',
  },
  fields: {
    commonName: 'Nombre común',
    botanicalName: 'Nombre botánico',
    careNotes: 'Pautas de cuidado',
    defaultDailyRate: 'Tarifa diaria habitual',
    careIntervalDays: 'Intervalo de cuidado',
  },
  form: {
    duplicateName: 'Otra especie ya tiene este nombre.',
    careNotesHint: 'El personal las ve al anotar cuidados.',
    defaultDailyRateHint: 'Se propone al alquilar una planta.',
    careIntervalHint_one: 'Si se deja vacío, toca cuidarla cada día.',
    careIntervalHint_other:
      'Si se deja vacío, toca cuidarla cada {{count, number}} días.',
    days: 'días',
  },
};
