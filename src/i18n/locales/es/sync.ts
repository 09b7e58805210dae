import type {Translation} from '../en';

export const sync: Translation['sync'] = {
  title: 'Sincronización',
  syncNow: 'Sincronizar',
  lastSync: 'Última sincronización: {{time}}',
  neverSynced: 'Este dispositivo aún no ha completado ninguna sincronización.',
  offline:
    'No hay conexión. Siga trabajando: todo se guarda en este dispositivo y se enviará cuando vuelva a conectarse.',
  runFailed: 'La última sincronización no terminó',
  storageFailed:
    'El almacenamiento del dispositivo está lleno o no se puede leer. Libere espacio. Si no funciona, cierre la sesión y vuelva a iniciarla; el trabajo sin enviar se conserva.',
  problemsHeading: 'Requiere su atención',
  pendingHeading: 'Pendiente de envío',
  draftKept: 'Borrador y firma conservados',
  dismiss: 'Entendido',
  empty: {
    title: 'No hay nada pendiente',
    hint: 'Todo lo que ha guardado está en el servidor.',
  },
  status: {
    waiting: 'En espera',
    failed: 'Error',
    conflict: 'Conflicto',
  },
  pending: {
    saved: 'Guardado en este dispositivo',
    location: 'Esperando la posición GPS',
    attempts_one: 'Un intento; se reintentará',
    attempts_other: '{{count, number}} intentos; se reintentará',
    images_one: 'Registro enviado; falta subir {{count, number}} imagen',
    images_other: 'Registro enviado; falta subir {{count, number}} imágenes',
  },
  problem: {
    failed: 'El servidor ha rechazado este cambio. {{reason}}',
    waiting:
      'Depende de un registro que el servidor aún no tiene. Se enviará en cuanto llegue ese registro.',
    uploadFailed_one:
      'El registro está en el servidor, pero no se ha podido subir {{count, number}} imagen. {{reason}}',
    uploadFailed_other:
      'El registro está en el servidor, pero no se han podido subir {{count, number}} imágenes. {{reason}}',
    missingFile: 'El archivo ya no está en este dispositivo.',
    plant_already_rented:
      'Planta ya alquilada por otro usuario. Vale esa entrega. La de usted se conserva con su firma en el registro de cambios.',
    plant_not_available:
      'La planta no estaba disponible. Su entrega se conserva con la firma en el registro de cambios.',
    rental_already_returned:
      'Un compañero registró antes esta devolución, y vale esa. La de usted se conserva con su firma en el registro de cambios.',
    duplicate_plant_code:
      'Otra planta ya tiene este código, así que no se ha asignado. Sus demás cambios se han guardado.',
    in_use: 'No se ha eliminado porque otros registros lo usan.',
    stale_write:
      'Otra persona lo cambió después, y vale esa versión. La de usted se conserva en el registro de cambios.',
  },
  duplicateCode: {
    title: 'Cambiar el código {{code}}',
    reason: 'Un compañero añadió antes {{code}}',
    hint: 'Dé a su planta un código propio',
  },
  discard: {
    action: 'Descartar',
    title: '¿Descartar definitivamente?',
    confirm: 'Sí, descartar',
    change: 'El cambio solo existe en este dispositivo y no podrá recuperarse.',
    signedRecord:
      'Este registro y la firma del cliente solo existen en este dispositivo y no podrán recuperarse.',
    images:
      'El registro se conserva, sin las imágenes que no se pudieron subir.',
  },
  conflict: {
    title: 'Resolver conflicto',
    explanation:
      'No se ha perdido nada. La entrega se conserva como borrador con sus fotos y su firma, y no se liquida hasta que usted decida.',
    draftHeading: 'El borrador',
    otherHeading: 'El alquiler que llegó antes',
    openRental: 'Abrir alquiler',
    customer: 'Cliente',
    dates: 'Fechas',
    lender: 'Técnico',
    signed: 'Firmado por',
    resolutionHeading: 'Solución',
    question: '¿Qué desea hacer con el borrador?',
    action: {
      assignPlant: 'Usar otra planta',
      acceptDates: 'Mantener esta planta',
      cancel: 'Cancelarlo',
    },
    hint: {
      assignPlant:
        'Elija la planta que recibió realmente el cliente. Las fotos y la firma pasan a ella.',
      acceptDates:
        'El cliente sí recibió esta planta. Indique fechas que no se solapen con sus otros alquileres. Si otro alquiler sigue abierto, registre primero su devolución.',
      cancel: 'No se cobrará al cliente. Las fotos y la firma se conservan.',
    },
    submit: {
      assignPlant: 'Asignar planta',
      acceptDates: 'Aceptar alquiler',
      cancel: 'Cancelar alquiler',
    },
    plantId: 'Planta',
    startDate: 'Fecha de inicio',
    plannedReturnDate: 'Devolución prevista',
    returnDate: 'Fecha de devolución',
    note: 'Nota',
    needsConnection: 'Hace falta conexión.',
    notPermitted:
      'Solo quien hizo la entrega o un administrador puede resolverlo.',
    cancelDialog: {
      title: '¿Cancelar este alquiler?',
      confirm: 'Sí, cancelarlo',
      keep: 'Conservar',
    },
    refusal: {
      overlap:
        'Esta planta estuvo en otro alquiler del {{startDate}} al {{returnDate}}.',
      stillRented: 'Esta planta está en otro alquiler desde el {{startDate}}.',
      invalidDates: 'La devolución no puede ser anterior al inicio.',
      unavailable: 'Esta planta está alquilada, en cuidados o de baja.',
    },
    resolved: 'Conflicto resuelto',
    outcome: {
      draft: 'El alquiler es un borrador.',
      active: 'El alquiler está activo.',
      returned: 'El alquiler consta como devuelto.',
      cancelled: 'El alquiler está cancelado.',
    },
  },
  badge: {
    label: 'Sincronización: {{status}}',
    pending_one: '{{count, number}} por enviar',
    pending_other: '{{count, number}} por enviar',
    attention_one: '{{count, number}} por revisar',
    attention_other: '{{count, number}} por revisar',
    offline: 'Sin conexión',
    failed: 'Sin sincronizar',
    loading: 'Sincronizando',
    synced: 'Al día',
  },
  firstSync: {
    plants: 'Descargando plantas y clientes',
    rentals: 'Descargando alquileres',
    history: 'Descargando cuidados recientes',
    received: 'Registros recibidos: {{total}}',
    paused: 'En pausa. La descarga seguirá donde se quedó.',
  },
  alert: {
    rejectedRentals_one:
      'Su alquiler de {{code}} se conserva como borrador, con sus fotos y su firma.',
    rejectedRentals_other:
      '{{count, number}} de sus alquileres se conservan como borradores, con sus fotos y firmas.',
    notApplied: 'No aplicado: {{action}}',
    failed: 'El servidor lo ha rechazado. Sigue en este dispositivo.',
    review: 'Revisar',
    later: 'Más tarde',
  },
  plan: {
    title: 'Conéctese pronto',
    message_one:
      'Frondlet necesita conexión en un plazo de un día para comprobar el plan de su organización.',
    message_other:
      'Frondlet necesita conexión en un plazo de {{count, number}} días para comprobar el plan de su organización.',
  },
  kind: {
    savePlant: 'Planta',
    retirePlant: 'Baja de planta',
    deletePlant: 'Planta eliminada',
    saveSpecies: 'Especie',
    deleteSpecies: 'Especie eliminada',
    saveCustomer: 'Cliente',
    deleteCustomer: 'Cliente eliminado',
    saveRentalDraft: 'Borrador de alquiler',
    cancelRental: 'Borrador cancelado',
    rentOut: 'Entrega',
    returnRental: 'Devolución',
    extendRental: 'Cambio de alquiler',
    replacePlant: 'Sustitución',
    recordCare: 'Cuidados',
    logCondition: 'Revisión de estado',
    deleteEntries: 'Registro eliminado',
    requestDeletion: 'Solicitud de supresión',
  },
};
