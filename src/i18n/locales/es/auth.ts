import type {Translation} from '../en';

export const auth: Translation['auth'] = {
  subtitle: 'Inicie sesión para alquilar y cuidar sus plantas.',
  email: 'Correo electrónico',
  password: 'Contraseña',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  forgotPassword: '¿Ha olvidado su contraseña?',
  acceptInvitation: 'Tengo un código de invitación',
  server: {
    label: 'Dirección del servidor',
    hint: 'Está en su invitación; si no, pregunte a su administrador.',
    current: 'Servidor: {{host}}',
    change: 'Cambiar',
    changeLabel: 'Cambiar la dirección del servidor',
    invalid: 'Introduzca una dirección como https://plantas.example.com.',
  },
  unsent: {
    title_one: '{{count, number}} cambio guardado sin enviar',
    title_other: '{{count, number}} cambios guardados sin enviar',
    message:
      'El trabajo está a salvo en este dispositivo y se enviará cuando {{email}} inicie sesión.',
    otherServer:
      'El trabajo está a salvo en este dispositivo y se enviará cuando {{email}} inicie sesión en {{host}}.',
    erasedUser: 'La cuenta que lo guardó se ha eliminado.',
  },
  blocked: {
    planInactive: {
      title: 'Plan inactivo, contacte con su administrador',
      message:
        'Su trabajo guardado está a salvo en este dispositivo y se enviará cuando el plan vuelva a estar activo.',
    },
    planCheckOverdue: {
      title: 'Conéctese para continuar',
      message:
        'Frondlet comprueba el plan de su organización tras 7 días sin conexión o si se ha atrasado el reloj del dispositivo. Su trabajo guardado está a salvo en este dispositivo.',
    },
    storeUnreadable: {
      title: 'No se pueden leer los datos de este dispositivo',
      message:
        'No se ha eliminado nada. Actualice la aplicación e inténtelo de nuevo. Si no funciona, cierre la sesión y vuelva a iniciarla para descargar una copia nueva; el trabajo sin enviar se conserva.',
    },
    unchanged: 'Aún no ha cambiado nada. Frondlet sigue comprobándolo.',
  },
};
