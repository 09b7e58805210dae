import type {Translation} from '../en';

export const care: Translation['care'] = {
  title: 'Cuidados',
  fields: {plantRating: 'Planta', potRating: 'Maceta', note: 'Nota'},
  notes: {title: 'Cómo cuidar: {{name}}', expand: 'Ver todo'},
  form: {
    title: 'Anotar cuidado',
    careTypes: '¿Qué ha hecho?',
    saved_one: 'Cuidado registrado',
    saved_other: 'Cuidado registrado para {{count, number}} plantas',
    errors: {
      careTypes: 'Elija qué ha hecho, por ejemplo, riego.',
      targets: 'Seleccione al menos una planta.',
      photoIds:
        'Con las fotos de la visita, {{code}} tiene más de {{limit}}. Quite alguna.',
      note: 'Con la nota de la visita, la nota de {{code}} supera los {{limit, number}} caracteres. Acorte una de las dos.',
    },
  },
  inCare: {
    set: 'Poner en cuidados',
    setHint: 'No podrá alquilarse hasta que un registro posterior la libere.',
    question: 'Esta planta está en cuidados',
    keep: 'Sigue en cuidados',
    clear: 'Ya disponible',
    retired: {
      title: '¿Volver a dar de alta {{code}}?',
      message:
        'Esta planta está de baja. Una vez en cuidados, un registro posterior puede volver a dejarla disponible.',
    },
  },
  condition: {
    title: 'Anotar estado',
    saved: 'Estado registrado',
    errors: {
      plantRating: 'Indique cómo está la planta.',
      potRating: 'Indique cómo está la maceta.',
    },
  },
  visit: {
    title: 'Visita de cuidados',
    chooseCustomer: 'Elija el cliente',
    attachments: 'Nota, fotos y dirección',
    careNotes: 'Pautas de cuidado',
    severalVisits:
      'Una visita admite hasta {{limit}} plantas. Guarde esta y vuelva a abrir el cliente para las demás.',
    scan: 'Escanear',
    search: 'Código, especie o ubicación',
    selection_one: '{{selectedCount}} de {{count, number}} planta',
    selection_other: '{{selectedCount}} de {{count, number}} plantas',
    selectAll: 'Marcar todas',
    clearAll: 'Desmarcar',
    noAddress: 'Sin dirección',
    collected: 'Ya recogida',
    due: 'Pendiente',
    doneToday: 'Hecho',
    openDetails: 'Valoración, nota y fotos de {{code}}',
    removeRating: 'Quitar valoración',
    alreadySelected: '{{code}} ya está seleccionada.',
    notHere: '{{code}} no está alquilada a este cliente.',
    save_one: 'Guardar para {{count, number}} planta',
    save_other: 'Guardar para {{count, number}} plantas',
    omitted: {
      title: '¿Omitir lo que ha anotado?',
      message_one:
        '{{code}} no está seleccionada, así que no se guardarán su valoración, nota ni fotos.',
      message_other:
        'Hay {{count, number}} plantas con valoración, nota o fotos sin seleccionar, entre ellas {{code}}. No se guardará nada de ellas.',
      confirm: 'Guardar así',
    },
    empty: {
      title: 'Este cliente no tiene plantas en este momento',
      hint: 'Una visita abarca las plantas que tiene alquiladas.',
    },
  },
  due: {
    title: 'Pendientes',
    search: 'Buscar cliente o dirección',
    count_one: '{{count, number}} cliente por visitar',
    count_other: '{{count, number}} clientes por visitar',
    none: 'Hoy no toca ninguna visita',
    provisional: 'Aún se cargan visitas anteriores; las fechas pueden cambiar',
    plants_one: '{{count, number}} planta pendiente',
    plants_other: 'Pendientes: {{duePlantCount, number}} de {{count, number}}',
    addresses_one: '{{count, number}} dirección',
    addresses_other: '{{count, number}} direcciones',
    today: 'Hoy',
    late_one: 'Hace {{count, number}} día',
    late_other: 'Hace {{count, number}} días',
    upcoming_one: 'Mañana',
    upcoming_other: 'En {{count, number}} días',
    unfinished: 'Sin terminar',
    empty: {
      title: 'Aún no hay visitas que planificar',
      hint: 'Los clientes aparecen aquí en cuanto tienen plantas, con el día en que toca cuidarlas.',
    },
  },
  entries: {
    title: 'Registros',
    search: 'Código, especie o nota',
    count_one: '{{count, number}} registro',
    count_other: '{{count, number}} registros',
    firstCount_one: '{{count, number}} primer registro',
    firstCount_other: 'Primeros {{count, number}} registros',
    recentCount_one: '{{count, number}} registro reciente',
    recentCount_other: '{{count, number}} registros recientes',
    fromDate: 'Desde',
    toDate: 'Hasta',
    sort: {
      capturedAt: 'Fecha',
      type: 'Tratamiento',
      speciesName: 'Especie',
      userName: 'Usuario',
    },
    loadMore: 'Cargar más registros',
    loadOlder: 'Cargar registros anteriores',
    empty: {
      title: 'Aún no hay cuidados registrados',
      hint: 'Abra una planta y elija «Anotar cuidado», o empiece una visita en «Pendientes».',
      action: 'Ir a las plantas',
    },
  },
  entry: {
    title: {careEntries: 'Cuidado', conditionEntries: 'Revisión de estado'},
    conditionCheck: {
      out: 'Estado en la entrega',
      return: 'Estado en la devolución',
      other: 'Revisión de estado',
    },
    time: 'Fecha y hora',
    author: 'Registrado por',
    rental: 'Alquiler del {{date}}',
    visit: 'Parte de una visita',
    visitScope: 'Abarca',
    visitCare: 'Cuidados',
  },
  deletion: {
    title: '¿Registrado por error?',
    entry: {
      action: 'Eliminar registro',
      description:
        'Los registros no se pueden editar. Elimínelo y anótelo de nuevo.',
      title: '¿Eliminar este registro?',
      done: 'Registro eliminado',
    },
    visit: {
      action: 'Eliminar toda la visita',
      description: 'Elimina todos los registros que se guardaron con este.',
      title: '¿Eliminar toda la visita?',
      done: 'Visita eliminada',
    },
    message_one:
      'Se elimina del historial de la planta para todos. La situación de la planta no cambia.',
    message_other:
      'Los {{count, number}} registros se eliminan del historial de las plantas para todos.',
    documentsRental:
      'Este registro documenta un alquiler firmado y no puede eliminarse.',
    needsConnection:
      'Para eliminar una visita tan antigua hace falta conexión.',
  },
};
