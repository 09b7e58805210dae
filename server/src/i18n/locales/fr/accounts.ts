import type {ServerTexts} from '../en';

export const accounts: ServerTexts['accounts'] = {
  codeHint: serverUrl =>
    `Dans l’application mobile, saisissez l’adresse du serveur ${serverUrl} et ce code\u00a0:`,
  invitation: {
    subject: organisationName => `Rejoignez ${organisationName} sur Frondlet`,
    introduction: organisationName =>
      `${organisationName} utilise Frondlet pour louer et entretenir ses plantes, et vous invite à rejoindre l’équipe. Choisissez un mot de passe pour commencer.`,
    action: 'Accepter l’invitation',
    footnote: dayCount =>
      `Cette invitation ne sert qu’une fois et expire dans ${dayCount} jours. Si vous ne l’attendiez pas, vous pouvez ignorer cet e-mail.`,
  },
  passwordReset: {
    subject: 'Réinitialisez votre mot de passe Frondlet',
    introduction: organisationName =>
      `Nous avons reçu une demande de réinitialisation du mot de passe de votre compte chez ${organisationName}.`,
    action: 'Choisir un nouveau mot de passe',
    footnote: minuteCount =>
      `Ce lien ne sert qu’une fois et expire dans ${minuteCount} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail\u00a0: votre mot de passe reste inchangé.`,
  },
};
