import type {Translation} from '../en';

export const privacy: Translation['privacy'] = {
  add: 'Añadir solicitud',
  note: 'Nota',
  subjectType: {customer: 'Cliente', user: 'Usuario'},
  removedSubject: {customer: 'Cliente eliminado', user: 'Usuario eliminado'},
  state: {open: 'Abierta', completed: 'Completada', rejected: 'Rechazada'},
  empty: {
    title: 'No hay solicitudes de supresión',
    hint: 'Aquí aparecen las solicitudes de sus usuarios. Añada una cuando un cliente pida que se supriman sus datos.',
  },
  form: {
    introduction:
      'Un administrador revisa cada solicitud. Hasta entonces no se suprime nada.',
    subjectType: '¿De quién son los datos?',
    submit: 'Enviar solicitud',
    openRequest: 'Abrir la solicitud',
    existingRequest: {
      open: 'La supresión se solicitó el {{time}} y está pendiente de revisión.',
      completed: 'Estos datos se suprimieron el {{time}}.',
      rejected: 'Una solicitud anterior se rechazó el {{time}}.',
    },
  },
  detail: {
    title: 'Solicitud de supresión',
    name: 'Nombre',
    address: 'Dirección',
    requestedBy: 'Solicitada por',
    requestedAt: 'Solicitada el',
    resolvedAt: 'Cerrada el',
    unsent:
      'La solicitud está guardada en este dispositivo. Podrá revisarla en cuanto se sincronice.',
    completed:
      'Los datos personales se han suprimido del servidor. Cada dispositivo elimina su copia en su próxima sincronización.',
  },
  scope: {
    erased: 'Qué se suprimirá',
    kept: 'Qué se conserva',
    customer: {
      identity: 'Nombre, datos de contacto y dirección de facturación',
      records:
        'Direcciones, posiciones, notas, firmas y fotos de sus alquileres y visitas',
      kept: 'Alquileres y extractos, sin nombres, con sus números, fechas e importes',
    },
    user: {
      identity: 'Nombre y correo electrónico',
      records:
        'Contraseña y horas de inicio de sesión. La cuenta se cierra para siempre.',
      kept: 'Alquileres, cuidados y revisiones de estado, sin el nombre de quien los registró',
    },
    rentalCount_one: 'Direcciones y posiciones de {{count, number}} alquiler',
    rentalCount_other:
      'Direcciones y posiciones de {{count, number}} alquileres',
    entryCount_one:
      'Nota y posición de {{count, number}} cuidado o revisión de estado',
    entryCount_other:
      'Notas y posiciones de {{count, number}} cuidados y revisiones de estado',
    signatureCount_one: '{{count, number}} firma, con el nombre del firmante',
    signatureCount_other:
      '{{count, number}} firmas, con los nombres de los firmantes',
    photoCount_one: '{{count, number}} foto',
    photoCount_other: '{{count, number}} fotos',
    copies:
      'Copias en el registro de cambios, en correos sin enviar y en dispositivos sincronizados',
    otherNotes: 'Lo escrito en otros registros, como las notas de una planta',
  },
  blocked: {
    title: 'Estos datos aún no pueden suprimirse',
    activeRentals_one:
      'El cliente aún tiene {{count, number}} planta. Recójala primero.',
    activeRentals_other:
      'El cliente aún tiene {{count, number}} plantas. Recójalas primero.',
    openCustomer: 'Abrir el cliente',
    lastAdmin:
      'Es su único administrador activo. Nombre antes a otro administrador.',
    openUsers: 'Abrir usuarios',
  },
  complete: {
    label: 'Suprimir datos',
    title: '¿Suprimir los datos de {{name}}?',
    message: 'No se puede deshacer.',
    success: 'Datos personales suprimidos',
  },
  reject: {
    label: 'Rechazar',
    title: '¿Rechazar esta solicitud?',
    message: 'La solicitud se cierra y no se suprime nada.',
    success: 'Solicitud rechazada',
  },
};
