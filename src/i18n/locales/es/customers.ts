import type {Translation} from '../en';

export const customers: Translation['customers'] = {
  add: 'Añadir cliente',
  edit: 'Editar cliente',
  picker: {label: 'Cliente', addNamed: 'Añadir cliente «{{name}}»'},
  list: {
    search: 'Buscar clientes',
    count_one: '{{count, number}} cliente',
    count_other: '{{count, number}} clientes',
    activeRentalCount_one: '{{count, number}} activo',
    activeRentalCount_other: '{{count, number}} activos',
    empty: 'Aún no hay clientes',
    emptyHint: 'Añádalos aquí o al alquilar una planta.',
  },
  detail: {
    call: 'Llamar',
    writeMail: 'Escribir un correo',
    noApp: 'Este dispositivo no tiene una aplicación para eso.',
    noContact: 'Aún no hay datos de contacto. Elija «Editar» para añadirlos.',
    plants: 'Plantas actuales · {{total, number}}',
    noPlants: 'Este cliente no tiene ninguna planta suya en este momento.',
    extend: 'Prorrogar',
    rentals: 'Alquileres · {{total, number}}',
    noRentals:
      'Aún no hay alquileres. Elija «Alquilar» para empezar el primero.',
    sort: {startDate: 'Inicio', returnDate: 'Devolución'},
    erasureDescription: 'Suprimir los datos personales de este cliente',
    erased:
      'Los datos personales de este cliente se han suprimido. Sus alquileres conservan las fechas y los importes.',
  },
  deletion: {
    label: 'Eliminar cliente',
    blocked: 'Un cliente con alquileres no puede eliminarse.',
    title: '¿Eliminar {{name}}?',
    message: 'El cliente se elimina para toda su organización.',
    done: 'Se ha eliminado {{name}}',
  },
  fields: {
    name: 'Nombre',
    contact: 'Contacto',
    email: 'Correo electrónico',
    billingAddress: 'Dirección de facturación',
  },
  form: {
    duplicate:
      'Ya hay otro cliente con este nombre y esta dirección de facturación.',
    contactHint: 'Por quién preguntar y su teléfono.',
    emailHint: 'Para comprobantes y extractos.',
  },
};
