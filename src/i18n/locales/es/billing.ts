import type {Translation} from '../en';

export const billing: Translation['billing'] = {
  title: 'Liquidaciones',
  newRun: 'Nueva liquidación',
  statementTitle: 'Extracto {{statementNumber}}',
  statementCount_one: '{{count, number}} extracto',
  statementCount_other: '{{count, number}} extractos',
  lineCount_one: '{{count, number}} línea',
  lineCount_other: '{{count, number}} líneas',
  throughDate: 'Hasta el {{date}}',
  allStatements_one: 'Ver {{count, number}} extracto',
  allStatements_other: 'Ver los {{count, number}} extractos',
  currencyInUse:
    'Ya se han emitido extractos en la moneda actual, así que solo puede cambiarse si se anulan todos.',
  status: {issued: 'Emitido', voided: 'Anulado'},
  mailState: {
    queued: 'Enviando',
    retrying: 'Retrasado',
    sent: 'Enviado',
    failed: 'No enviado',
  },
  lineType: {charge: 'Cargo', credit: 'Abono', adjustment: 'Ajuste'},
  columns: {
    statementNumber: 'Número',
    customerName: 'Cliente',
    periodEndDate: 'Liquidado hasta',
    issueDate: 'Emitido el',
    status: 'Situación',
    mailState: 'Correo',
    totalAmount: 'Total',
    billedThroughDate: 'Liquidado hasta',
    rentalCount: 'Alquileres',
    chargeAmount: 'Cargos',
    creditAmount: 'Abonos',
    adjustmentAmount: 'Ajustes',
    plant: 'Planta',
    lineType: 'Tipo',
    period: 'Periodo',
    dayCount: 'Días',
    unitPrice: 'Por día',
    amount: 'Importe',
  },
  tiles: {
    readyToBill: 'Por liquidar hasta el {{date}}',
    unbilled: 'Sin liquidar hasta hoy',
    lastRun: 'Última liquidación, hasta el {{date}}',
  },
  list: {
    label: 'Extractos',
    billedAmount: 'Liquidado: {{amount}}',
    search: 'Buscar cliente o número',
    run: 'Liquidación',
    exportRun: 'Exportar liquidación',
    exportHint:
      'Una fila por cada línea de los extractos de la lista, para su programa de contabilidad. Los extractos anulados se omiten.',
    voidedExportHint:
      'Una fila por cada línea de los extractos anulados de la lista. No los importe como facturas.',
    emptyTitle: 'Aún no hay extractos',
    emptyHint:
      'Una liquidación genera un extracto por cliente con los días de alquiler aún sin liquidar.',
  },
  run: {
    title: 'Liquidación',
    periodEndDate: 'Liquidar hasta',
    periodEndDateError: 'Elija hoy o un día anterior.',
    startDateHint: 'Los días anteriores al {{date}} no se liquidan.',
    allCustomers: 'Todos los clientes',
    total: 'Total por liquidar',
    previewLabel: 'Vista previa por cliente',
    customerCount_one: '{{count, number}} cliente',
    customerCount_other: '{{count, number}} clientes',
    skipped_one:
      '{{count, number}} cliente ya tiene liquidados días posteriores a esta fecha y se omite.',
    skipped_other:
      '{{count, number}} clientes ya tienen liquidados días posteriores a esta fecha y se omiten.',
    emptyTitle: 'Nada que liquidar',
    emptyHint: 'No hay días de alquiler sin liquidar hasta el {{date}}.',
    showStatements: 'Ver extractos',
    firstRunTitle: '¿Cobró los días anteriores por otro medio?',
    firstRunMessage:
      'La primera liquidación incluye cada alquiler desde su primer día. Para omitir los días anteriores, indique desde qué día se liquida.',
    firstRunAction: 'Abrir ajustes',
    unsyncedTitle_one:
      '{{count, number}} dispositivo sin sincronizar desde el {{date}}',
    unsyncedTitle_other:
      '{{count, number}} dispositivos sin sincronizar desde el {{date}}',
    unsyncedMessage:
      '{{devices}}. Puede emitir igualmente: lo que llegue después se cargará o abonará en la siguiente liquidación.',
    lastSync: '{{name}} (última sincronización: {{time}})',
    neverSynced: '{{name}} (nunca ha sincronizado)',
    moreDevices_one: '{{count, number}} más',
    moreDevices_other: '{{count, number}} más',
    issue_one: 'Emitir {{count, number}} extracto',
    issue_other: 'Emitir {{count, number}} extractos',
    confirmTitle_one: '¿Emitir {{count, number}} extracto?',
    confirmTitle_other: '¿Emitir {{count, number}} extractos?',
    confirmMessage:
      'Se liquidarán {{amount}} hasta el {{date}}. Un extracto emitido puede anularse, pero no modificarse. Aún no se envía nada a los clientes.',
    confirm: 'Emitir',
    issued_one: '{{count, number}} extracto emitido',
    issued_other: '{{count, number}} extractos emitidos',
    outdated:
      'Las cifras han cambiado desde la vista previa, así que no se ha emitido nada. Revise primero las nuevas cifras.',
  },
  statement: {
    title: 'Extracto',
    issuedBy: 'Emitido por',
    lines: 'Líneas',
    download: 'Descargar PDF',
    mail: 'Enviar extracto',
    mailTitle: 'Enviar el extracto por correo',
    voidedTitle: 'Anulado por {{name}} el {{time}}',
    voidedHint: 'Sus días han vuelto a quedar sin liquidar.',
  },
  runMail: {
    open: 'Enviar extractos',
    message:
      'Cada cliente recibe en PDF su extracto de esta liquidación. Los extractos ya enviados se omiten.',
    send_one: 'Enviar {{count, number}} extracto',
    send_other: 'Enviar {{count, number}} extractos',
    skipped_one: '{{count, number}} cliente no tiene correo y se omite',
    skipped_other: '{{count, number}} clientes no tienen correo y se omiten',
    sending:
      'Enviando… Si cierra esta ventana, podrá enviar el resto más tarde.',
    queued_one: '{{count, number}} extracto está en camino',
    queued_other: '{{count, number}} extractos están en camino',
    empty: 'No quedan extractos por enviar en esta liquidación.',
  },
  voiding: {
    keep: 'Conservar',
    open: 'Anular',
    title: '¿Anular el extracto {{statementNumber}}?',
    message:
      'Conserva su número y sus días entrarán en la siguiente liquidación. Si ya está en su programa de contabilidad, anúlelo también allí.',
    reason: 'Motivo',
    confirm: 'Anular extracto',
    done: 'Extracto {{statementNumber}} anulado',
    notLatest: 'Solo puede anularse el último extracto de un cliente.',
  },
  correction: {
    title: 'Corregir alquiler',
    introduction:
      'El comprobante firmado y el registro de cambios conservan los valores originales. Si ya hay días liquidados, la siguiente liquidación compensa la diferencia.',
    dailyRate: 'Tarifa diaria ({{currency}})',
    dailyRateHint: 'Se aplica a todos los días del alquiler, desde su inicio.',
    startDate: 'Fecha de inicio',
    plannedReturnDate: 'Devolución prevista',
    returnDate: 'Fecha de devolución',
    reason: 'Motivo',
    reasonHint: 'Aparece en el registro de cambios; el cliente no lo ve.',
    amount: {
      active: 'Importe hasta hoy: {{amount}}',
      returned: 'Importe a pagar: {{amount}}',
    },
    amountChange: '{{amount}} en lugar de {{previousAmount}}',
    save: 'Guardar corrección',
    saved: 'Alquiler corregido',
    unchanged: 'Cambie primero la tarifa o una fecha.',
    refusal: {
      not_confirmed: 'Solo puede corregirse un alquiler activo o devuelto.',
      not_returned: 'Esta planta aún no se ha recogido.',
      planned_return_before_start:
        'La devolución prevista no puede ser anterior al inicio.',
      return_before_start: 'La devolución no puede ser anterior al inicio.',
      return_in_future: 'La devolución no puede tener fecha futura.',
      dates_overlap:
        'Esta planta está en otro alquiler desde el {{startDate}}.',
    },
    closedOverlap:
      'Esta planta estuvo en otro alquiler del {{startDate}} al {{returnDate}}.',
  },
};
