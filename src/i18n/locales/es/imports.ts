import type {Translation} from '../en';

export const imports: Translation['imports'] = {
  title: 'Importar',
  titles: {
    plants: 'Importar plantas',
    customers: 'Importar clientes',
    species: 'Importar especies',
  },
  steps: {
    file: 'Archivo',
    columns: 'Columnas',
    preview: 'Vista previa',
    result: 'Resultado',
  },
  offline: 'Para importar hace falta conexión, a fin de detectar duplicados.',
  failed: '{{reason}} Puede volver a importar: nada se crea dos veces.',
  otherFile: 'Otro archivo',
  fields: {
    code: 'Código',
    species: 'Especie',
    potDescription: 'Descripción de la maceta',
    purchaseDate: 'Fecha de compra',
    notes: 'Notas',
    name: 'Nombre',
    contact: 'Contacto',
    email: 'Correo',
    billingAddress: 'Dirección de facturación',
    commonName: 'Nombre común',
    botanicalName: 'Nombre botánico',
    careNotes: 'Pautas de cuidado',
    defaultDailyRate: 'Tarifa diaria habitual',
    careIntervalDays: 'Intervalo de cuidado en días',
  },
  file: {
    collection: '¿Qué contiene su archivo?',
    requirements: {
      plants:
        'Cada planta necesita un código y una especie. La maceta, la fecha de compra y las notas son opcionales.',
      customers:
        'Cada cliente necesita un nombre. El contacto, el correo y la dirección de facturación son opcionales.',
      species:
        'Cada especie necesita un nombre común. El nombre botánico, las pautas, la tarifa diaria y el intervalo de cuidado son opcionales.',
    },
    drop: 'Suelte aquí su hoja de cálculo',
    choose: 'Elegir archivo',
    limits:
      'Excel (.xlsx) o CSV, hasta {{megabytes}} MB y {{rowLimit, number}} filas',
    problem: 'No se puede importar {{fileName}}',
  },
  template: {
    title: '¿Aún no tiene hoja de cálculo?',
    hint: 'Rellene una plantilla con las columnas adecuadas e impórtela aquí.',
    xlsx: 'Plantilla Excel',
    csv: 'Plantilla CSV',
  },
  fileProblems: {
    legacy_workbook:
      'Tiene el formato antiguo de Excel (.xls). Ábralo en Excel, elija «Guardar como» y seleccione «Libro de Excel (.xlsx)» o CSV.',
    encrypted_workbook:
      'Está protegido con contraseña. Guarde una copia sin contraseña e impórtela.',
    damaged_workbook:
      'El libro está dañado o incompleto. Ábralo en su programa de hojas de cálculo y guárdelo de nuevo como .xlsx o CSV.',
    pdf: 'Es un PDF. Abra la hoja de cálculo original y guárdela como .xlsx o CSV.',
    unsupported_format:
      'No es un archivo Excel (.xlsx) ni CSV. Ábralo en su programa de hojas de cálculo y guárdelo o expórtelo en uno de esos formatos.',
    unclosed_quote:
      'Un valor de la fila {{rowNumber}} abre comillas (") y no las cierra. Añada o quite las comillas e inténtelo de nuevo.',
    no_rows:
      'Está vacío. Compruebe que ha guardado los cambios y elegido el archivo correcto.',
    too_many_bytes:
      'Ocupa más de {{megabytes}} MB. Quite las imágenes o divídalo en archivos más pequeños.',
    too_many_unpacked_bytes:
      'Su contenido ocupa más de {{unpackedMegabytes}} MB. Guarde como CSV la hoja que necesite.',
    too_many_rows:
      'Tiene más de {{rowLimit, number}} filas. Divídalo en archivos más pequeños.',
    too_complex:
      'Es demasiado complejo para leerlo. Copie las columnas que necesite en un archivo nuevo.',
  },
  columns: {
    title: 'Revise las columnas',
    hint: 'Cada dato se lee de una columna de su archivo. Cambie las que no sean correctas.',
    sheet: 'Hoja',
    sheetHint: 'Se importa una hoja cada vez.',
    hasHeader: 'La tabla empieza con los nombres de las columnas',
    unnamed: 'Columna {{letters}}',
    empty: 'Esta columna está vacía',
    none: 'No está en mi archivo',
    required: 'Elija la columna que contiene este dato.',
    unused_one: 'Esta columna no se importará: {{names}}',
    unused_other: 'Estas columnas no se importarán: {{names}}',
  },
  dateOrder: {
    title: 'Orden de la fecha',
    question: 'En {{date}}, ¿va primero el día o el mes?',
    hint: 'Su respuesta se aplica a toda la columna.',
    dmy: 'Primero el día',
    mdy: 'Primero el mes',
  },
  preview: {
    title: 'Listo para importar',
    nothingNew: 'Nada nuevo que importar',
    hint: 'Aún no se ha guardado nada. Seleccione una cifra para ver solo esas filas.',
    noRows: 'No hay filas bajo los nombres de las columnas',
    noRowsHint: 'Rellene el archivo, guárdelo y vuelva a elegirlo.',
    statuses: {created: 'Nuevo', skipped: 'Omitido', invalid: 'Rechazado'},
    newSpecies_one:
      'También se creará {{count, number}} especie nueva: {{names}}',
    newSpecies_other:
      'También se crearán {{count, number}} especies nuevas: {{names}}',
  },
  rows: {
    label: 'Filas del archivo',
    number: 'Fila',
    numbered: 'Fila {{rowNumber}}',
    status: 'Resultado',
    reason: 'Motivo',
    count_one: '{{count, number}} fila',
    count_other: '{{count, number}} filas',
  },
  refused: {
    hint_one:
      'Se omite {{count, number}} fila. Descárguela, corríjala e impórtela después.',
    hint_other:
      'Se omiten {{count, number}} filas. Descárguelas, corríjalas e impórtelas después.',
    download: 'Descargar filas rechazadas',
  },
  submit: {
    plants_one: 'Importar {{count, number}} planta',
    plants_other: 'Importar {{count, number}} plantas',
    customers_one: 'Importar {{count, number}} cliente',
    customers_other: 'Importar {{count, number}} clientes',
    species_one: 'Importar {{count, number}} especie',
    species_other: 'Importar {{count, number}} especies',
  },
  progress: {
    sending: 'Enviando su archivo…',
    storing: 'Guardando {{storedCount, number}} de {{totalCount, number}}…',
  },
  result: {
    plants_one: '{{count, number}} planta importada',
    plants_other: '{{count, number}} plantas importadas',
    customers_one: '{{count, number}} cliente importado',
    customers_other: '{{count, number}} clientes importados',
    species_one: '{{count, number}} especie importada',
    species_other: '{{count, number}} especies importadas',
    hint: 'Los nuevos registros llegarán a los dispositivos de su equipo en la próxima sincronización.',
    statuses: {created: 'Creado', skipped: 'Omitido', invalid: 'Rechazado'},
    newSpecies_one:
      'También se ha creado {{count, number}} especie nueva: {{names}}',
    newSpecies_other:
      'También se han creado {{count, number}} especies nuevas: {{names}}',
    view: {
      plants: 'Ver plantas',
      customers: 'Ver clientes',
      species: 'Ver especies',
    },
  },
};
