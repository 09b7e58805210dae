import type {Translation} from '../en';

export const overview: Translation['overview'] = {
  empty: 'Empiece por sus plantas',
  emptyHint:
    'Cuando las haya añadido, verá aquí qué está alquilado, qué debe volver y qué requiere atención.',
  today: 'Hoy',
  attention: 'Requiere atención',
  overdue: {
    title: 'Vencidos',
    empty: 'No hay alquileres vencidos.',
    delay_one: 'Hace {{count, number}} día',
    delay_other: 'Hace {{count, number}} días',
  },
  dueThisWeek: {
    title: 'Vencen esta semana',
    empty: 'No vence nada de hoy al domingo.',
  },
  poorCondition: {
    title: 'En mal estado o muertas',
    empty: 'Ninguna planta de su inventario consta en mal estado o muerta.',
  },
  customers: {
    title: 'Clientes con más plantas',
    showAll: 'Plantas alquiladas por cliente',
    empty: 'Ningún cliente tiene plantas ahora.',
  },
  activity: 'Actividad reciente',
  activityPeriod: 'Últimos {{dayCount}} días',
  handovers: {title: 'Entregas', empty: 'No se ha entregado ninguna planta.'},
  returns: {title: 'Recogidas', empty: 'No se ha recogido ninguna planta.'},
  care: {title: 'Cuidados', empty: 'No se ha registrado ningún cuidado.'},
};
