import type {Translation} from '../en';

export const users: Translation['users'] = {
  userCount_one: '{{count, number}} usuario',
  userCount_other: '{{count, number}} usuarios',
  invitationCount_one: '{{count, number}} invitación pendiente',
  invitationCount_other: '{{count, number}} invitaciones pendientes',
  ownName: '{{name}} (usted)',
  deactivated: 'Desactivado',
  lastSignIn: 'Último acceso: {{time}}',
  lastSync: 'Última sincronización: {{time}}',
  never: 'nunca',
  lastAdminHint: 'Para cambiar esta cuenta, nombre antes a otro administrador.',
  ownAccountWarning:
    'Es su propia cuenta. Solo otro administrador podrá deshacer el cambio.',
  actions: {
    makeAdmin: {
      label: 'Hacer administrador',
      title: '¿Hacer administrador a {{name}}?',
      message:
        'Podrá gestionar usuarios, liquidaciones y ajustes, y exportar y suprimir datos.',
      success: '{{name}} tiene ahora el rol de administrador',
    },
    makeStaff: {
      label: 'Pasar a personal',
      title: '¿Pasar a {{name}} al rol de personal?',
      message:
        'Seguirá trabajando con plantas y alquileres, pero ya no podrá gestionar usuarios, liquidaciones ni ajustes.',
      success: '{{name}} tiene ahora el rol de personal',
    },
    deactivate: {
      label: 'Desactivar',
      title: '¿Desactivar a {{name}}?',
      message:
        'Su sesión se cerrará en la próxima sincronización y sus registros se conservan. Última sincronización: {{lastSync}}. El trabajo posterior esperará en su dispositivo hasta que reactive la cuenta.',
      success: 'Cuenta de {{name}} desactivada',
    },
    reactivate: {
      label: 'Reactivar',
      title: '¿Reactivar a {{name}}?',
      message: 'Podrá volver a iniciar sesión con su contraseña.',
      success: '{{name}} puede volver a iniciar sesión',
    },
  },
  invite: {
    open: 'Invitar',
    title: 'Invitar a un compañero',
    hint: 'Recibirá un enlace y un código válidos durante {{days}} días.',
    role: 'Rol',
    submit: 'Enviar invitación',
    emailInUse: 'Uno de sus usuarios ya tiene esta dirección.',
    success: 'Enviando la invitación a {{email}}',
  },
  roleHints: {
    staff: 'Alquila, recoge y cuida plantas.',
    admin:
      'También gestiona usuarios, liquidaciones, importaciones, exportaciones y ajustes.',
  },
  invitationStatus: {
    queued: 'Enviando',
    retrying: 'Retrasada',
    sent: 'Enviada',
    failed: 'No enviada',
    expired: 'Caducada',
  },
  expiresAt: 'Válida hasta el {{time}}',
  expiredAt: 'Caducó el {{time}}',
  mailProblem: {
    retrying: 'El correo aún no ha salido. Frondlet sigue intentándolo.',
    failed: 'No se ha podido enviar el correo. Compruebe la dirección.',
  },
  resend: 'Reenviar',
  revoke: {
    label: 'Revocar',
    title: '¿Revocar esta invitación?',
    message: 'El enlace y el código enviados a {{email}} dejarán de funcionar.',
    success: 'Invitación revocada',
  },
};
