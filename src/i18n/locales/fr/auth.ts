import type {Translation} from '../en';

export const auth: Translation['auth'] = {
  subtitle: 'Connectez-vous pour louer et entretenir vos plantes.',
  email: 'Adresse e-mail',
  password: 'Mot de passe',
  signIn: 'Se connecter',
  signOut: 'Se déconnecter',
  forgotPassword: 'Mot de passe oublié\u00a0?',
  acceptInvitation: 'J’ai un code d’invitation',
  server: {
    label: 'Adresse du serveur',
    hint: 'Elle figure dans votre invitation\u00a0; sinon, demandez à votre administrateur.',
    current: 'Serveur\u00a0: {{host}}',
    change: 'Modifier',
    changeLabel: 'Modifier l’adresse du serveur',
    invalid: 'Saisissez une adresse comme https://plantes.example.com.',
  },
  unsent: {
    title_one: '{{count, number}} modification enregistrée non envoyée',
    title_other: '{{count, number}} modifications enregistrées non envoyées',
    message:
      'Le travail est en sécurité sur cet appareil et sera envoyé quand {{email}} se connectera.',
    otherServer:
      'Le travail est en sécurité sur cet appareil et sera envoyé quand {{email}} se connectera à {{host}}.',
    erasedUser: 'Le compte qui l’a enregistré a été supprimé.',
  },
  blocked: {
    planInactive: {
      title: 'Abonnement inactif, contactez votre administrateur',
      message:
        'Votre travail enregistré est en sécurité sur cet appareil et sera envoyé dès la réactivation de l’abonnement.',
    },
    planCheckOverdue: {
      title: 'Connectez-vous à Internet pour continuer',
      message:
        'Frondlet vérifie l’abonnement de votre organisation après 7 jours hors ligne, ou si l’horloge de l’appareil a été reculée. Votre travail enregistré est en sécurité sur cet appareil.',
    },
    storeUnreadable: {
      title: 'Les données de cet appareil sont illisibles',
      message:
        'Rien n’a été supprimé. Mettez l’application à jour et réessayez. Sinon, déconnectez-vous puis reconnectez-vous pour télécharger une nouvelle copie\u00a0; le travail non envoyé est conservé.',
    },
    unchanged: 'Rien n’a encore changé. Frondlet continue de vérifier.',
  },
};
