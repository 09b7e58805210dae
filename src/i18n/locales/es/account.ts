import type {Translation} from '../en';

export const account: Translation['account'] = {
  newPassword: 'Nueva contraseña',
  passwordHint:
    'Al menos {{limit}} caracteres. Unas cuantas palabras funcionan bien.',
  codeHint: 'Está en el correo que le hemos enviado.',
  goToSignIn: 'Ir al inicio de sesión',
  signedIn: {
    title: 'Ya ha iniciado sesión',
    message:
      'Cierre la sesión para usar este enlace. El trabajo sin enviar queda a salvo en este dispositivo.',
    signOut: 'Cerrar sesión y continuar',
    stay: 'Mantener la sesión',
  },
  invitation: {
    title: 'Únase a su equipo',
    subtitle: 'Cree su cuenta de Frondlet.',
    namedTitle: 'Únase a {{name}}',
    namedSubtitle: 'Cree la cuenta de {{email}}.',
    code: 'Código de invitación',
    displayName: 'Su nombre',
    submit: 'Crear cuenta',
    invalidCode:
      'Este código es incorrecto, ya se ha usado o ha caducado. Compruébelo o pida una nueva invitación a su administrador.',
    emailInUse:
      'Esta invitación es para una dirección que ya tiene cuenta en Frondlet. Pida que le inviten con otra dirección.',
    invalidLinkTitle: 'Esta invitación ya no es válida',
    invalidLinkMessage:
      'Si ya la ha aceptado, inicie sesión. Si no, pida una nueva a su administrador.',
  },
  forgot: {
    title: 'Restablezca su contraseña',
    subtitle:
      'Le enviaremos por correo un enlace y un código para elegir una nueva.',
    submit: 'Enviar correo',
    sentTitle: 'Revise su correo',
    sentMessage:
      'Si {{email}} tiene una cuenta, recibirá un enlace y un código. Son válidos durante {{minutes}} minutos.',
    enterCode: 'Introducir el código',
    retry: '¿No ha llegado? Reintentar',
  },
  reset: {
    title: 'Elija una nueva contraseña',
    subtitle: 'Se cerrará su sesión en todos sus dispositivos.',
    code: 'Código de restablecimiento',
    submit: 'Guardar contraseña',
    requestCode: 'Solicitar otro código',
    invalidCode:
      'Este código es incorrecto, ya se ha usado o ha caducado. Compruébelo o solicite otro.',
    success: 'Contraseña guardada. Inicie sesión con la nueva contraseña.',
  },
  change: {
    currentPassword: 'Contraseña actual',
    wrongPassword: 'Esta no es su contraseña actual.',
    notice:
      'Su sesión sigue abierta aquí y se cierra en sus otros dispositivos. El trabajo sin enviar se conserva en ellos hasta que vuelva a iniciar sesión.',
    success: 'Contraseña cambiada',
  },
};
