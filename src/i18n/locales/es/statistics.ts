import type {Translation} from '../en';

export const statistics: Translation['statistics'] = {
  empty: 'Aún no hay nada que contar',
  emptyHint:
    'Añada sus plantas para ver cuántas están alquiladas y cuáles se alquilan más.',
  labelledValue: '{{label}}: {{value}}',
  views: {plants: 'Plantas', species: 'Especies', months: 'Meses'},
  frequency: {
    title: 'Frecuencia de alquiler',
    sortByCount: 'Alquileres',
    row_one: '{{name}}, {{description}}: {{count, number}} alquiler',
    row_other: '{{name}}, {{description}}: {{count, number}} alquileres',
    plants: {
      definition: 'Cuántas veces se ha alquilado cada planta.',
      sortByName: 'Código',
    },
    species: {
      definition:
        'La suma de los alquileres de todas las plantas de una especie.',
      sortByName: 'Nombre',
    },
  },
  months: {
    period: '{{first}} – {{last}}',
    upToToday: 'hasta hoy',
    earlier: 'Meses anteriores',
    later: 'Meses posteriores',
    empty: 'No hay alquileres en estos meses',
    emptyHint:
      'La ocupación y los ingresos aparecen en cuanto se alquila una planta.',
  },
  utilisation: {
    title: 'Ocupación',
    definition:
      'Los días que sus plantas estuvieron alquiladas, en proporción a los días que las tuvo. Una planta cuenta desde su compra o alta hasta su baja.',
    noStock: 'Sin plantas',
  },
  income: {
    title: 'Ingresos por alquiler',
    definition:
      'La tarifa diaria de cada alquiler por sus días en el mes, estén liquidados o no. Cuentan tanto el primer día como el de devolución.',
  },
};
