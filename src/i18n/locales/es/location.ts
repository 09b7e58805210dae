import type {Translation} from '../en';

export const location: Translation['location'] = {
  address: 'Dirección',
  approximateAddress: 'Cerca de {{address}}',
  accuracy: '±{{metres, number}}\u00a0m',
  notRecorded: 'Sin registrar',
  refresh: 'Volver a buscar mi posición',
  openSettings: 'Permitir ubicación en Ajustes',
  earlierAddresses: 'Entregas anteriores',
  source: {gps: 'GPS', manual: 'Escrita a mano'},
  hint: {
    locating: 'Buscando su posición… No hace falta esperar.',
    ok: 'Obtenida de su posición. Puede cambiarla.',
    approximate:
      'Aproximada: es la localidad más cercana. Añada la calle si la conoce.',
    coordinatesOnly:
      'Posición encontrada. La dirección se buscará al sincronizar.',
    denied:
      'El acceso a la ubicación está desactivado. Puede escribir la dirección.',
    unavailable: 'Su posición no está disponible. Puede escribir la dirección.',
    timeout: 'Aquí no hay señal GPS. Puede escribir la dirección.',
  },
};
