import type {ServerTexts} from '../en';

export const accounts: ServerTexts['accounts'] = {
  codeHint: serverUrl =>
    `En la aplicación móvil, introduzca la dirección del servidor ${serverUrl} y este código:`,
  invitation: {
    subject: organisationName => `Únase a ${organisationName} en Frondlet`,
    introduction: organisationName =>
      `${organisationName} usa Frondlet para alquilar y cuidar sus plantas, y le invita a unirse al equipo. Elija una contraseña para empezar.`,
    action: 'Aceptar la invitación',
    footnote: dayCount =>
      `Esta invitación sirve una sola vez y caduca en ${dayCount} días. Si no la esperaba, puede ignorar este correo.`,
  },
  passwordReset: {
    subject: 'Restablezca su contraseña de Frondlet',
    introduction: organisationName =>
      `Hemos recibido una solicitud para restablecer la contraseña de su cuenta en ${organisationName}.`,
    action: 'Elegir una nueva contraseña',
    footnote: minuteCount =>
      `Este enlace sirve una sola vez y caduca en ${minuteCount} minutos. Si no lo ha solicitado, ignore este correo y su contraseña no cambiará.`,
  },
};
