import type {Translation} from '../en';

export const account: Translation['account'] = {
  newPassword: 'Nouveau mot de passe',
  passwordHint:
    'Au moins {{limit}} caractères. Quelques mots font très bien l’affaire.',
  codeHint: 'Il figure dans l’e-mail que nous vous avons envoyé.',
  goToSignIn: 'Aller à la connexion',
  signedIn: {
    title: 'Une session est déjà ouverte',
    message:
      'Déconnectez-vous pour utiliser ce lien. Le travail non envoyé reste en sécurité sur cet appareil.',
    signOut: 'Se déconnecter et continuer',
    stay: 'Garder ma session',
  },
  invitation: {
    title: 'Rejoignez votre équipe',
    subtitle: 'Créez votre compte Frondlet.',
    namedTitle: 'Rejoignez {{name}}',
    namedSubtitle: 'Créez le compte de {{email}}.',
    code: 'Code d’invitation',
    displayName: 'Votre nom',
    submit: 'Créer le compte',
    invalidCode:
      'Ce code est incorrect, déjà utilisé ou expiré. Vérifiez-le ou demandez une nouvelle invitation à votre administrateur.',
    emailInUse:
      'Cette invitation concerne une adresse qui a déjà un compte Frondlet. Demandez une invitation à une autre adresse.',
    invalidLinkTitle: 'Cette invitation n’est plus valable',
    invalidLinkMessage:
      'Si vous l’avez déjà acceptée, connectez-vous. Sinon, demandez-en une nouvelle à votre administrateur.',
  },
  forgot: {
    title: 'Mot de passe oublié',
    subtitle:
      'Nous vous enverrons par e-mail un lien et un code pour en choisir un nouveau.',
    submit: 'Envoyer l’e-mail',
    sentTitle: 'Consultez vos e-mails',
    sentMessage:
      'Si {{email}} a un compte, un lien et un code sont en route. Ils sont valables {{minutes}} minutes.',
    enterCode: 'Saisir le code',
    retry: 'Rien reçu\u00a0? Réessayer',
  },
  reset: {
    title: 'Choisissez un nouveau mot de passe',
    subtitle: 'Votre session sera fermée sur tous vos appareils.',
    code: 'Code de réinitialisation',
    submit: 'Enregistrer le mot de passe',
    requestCode: 'Demander un nouveau code',
    invalidCode:
      'Ce code est incorrect, déjà utilisé ou expiré. Vérifiez-le ou demandez-en un nouveau.',
    success: 'Mot de passe enregistré. Utilisez-le pour vous connecter.',
  },
  change: {
    currentPassword: 'Mot de passe actuel',
    wrongPassword: 'Ce n’est pas votre mot de passe actuel.',
    notice:
      'Votre session reste ouverte ici et se ferme sur vos autres appareils. Le travail non envoyé y est conservé jusqu’à votre prochaine connexion.',
    success: 'Mot de passe modifié',
  },
};
