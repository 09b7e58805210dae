import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  sync: {
    title: 'Sincronización',
    details: 'Detalles',
    pending: 'Pendiente de envío',
    pendingCount_one: '{{count, number}} registro',
    pendingCount_other: '{{count, number}} registros',
    nothingPending: 'Nada',
    lastSync: 'Última sincronización',
    never: 'Todavía no',
    syncNow: 'Sincronizar',
  },
  data: 'Datos',
  account: 'Cuenta',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión con trabajo sin enviar?',
    message_one:
      '{{count, number}} registro aún no ha llegado al servidor. Se queda en este dispositivo y se enviará cuando vuelva a iniciar sesión aquí.',
    message_other:
      '{{count, number}} registros aún no han llegado al servidor. Se quedan en este dispositivo y se enviarán cuando vuelva a iniciar sesión aquí.',
  },
  about: {
    version: 'Versión {{version}}',
    tagline: 'Alquile plantas en maceta y cuídelas, con o sin conexión.',
    server: 'Servidor',
    credits: 'Fuentes de datos',
    geoNames:
      'Los nombres de localidades proceden de GeoNames (geonames.org), con licencia CC BY 4.0.',
    openAddresses:
      'Las direcciones, si su servidor dispone de ellas, proceden de OpenAddresses (openaddresses.io) y de los organismos que cita.',
    assets:
      'Los iconos son Material Design Icons, de Pictogrammers (Apache 2.0). Los PDF usan Noto Sans (SIL Open Font License).',
  },
};
