import type {Translation} from '../en';

export const users: Translation['users'] = {
  userCount_one: '{{count, number}} utilisateur',
  userCount_other: '{{count, number}} utilisateurs',
  invitationCount_one: '{{count, number}} invitation en attente',
  invitationCount_other: '{{count, number}} invitations en attente',
  ownName: '{{name}} (vous)',
  deactivated: 'Désactivé',
  lastSignIn: 'Dernière connexion\u00a0: {{time}}',
  lastSync: 'Dernière synchro\u00a0: {{time}}',
  never: 'jamais',
  lastAdminHint: 'Pour modifier ce compte, nommez d’abord un autre admin.',
  ownAccountWarning:
    'C’est votre propre compte. Seul un autre administrateur pourra annuler ce changement.',
  actions: {
    makeAdmin: {
      label: 'Nommer admin',
      title: 'Nommer {{name}} admin\u00a0?',
      message:
        'Cette personne pourra gérer les utilisateurs, la facturation et les réglages, et exporter ou effacer des données.',
      success: '{{name}} est maintenant admin',
    },
    makeStaff: {
      label: 'Passer en employé',
      title: 'Donner à {{name}} le rôle d’employé\u00a0?',
      message:
        'Cette personne garde l’accès aux plantes et aux locations, mais ne gère plus les utilisateurs, la facturation ni les réglages.',
      success: '{{name}} a maintenant le rôle d’employé',
    },
    deactivate: {
      label: 'Désactiver',
      title: 'Désactiver {{name}}\u00a0?',
      message:
        'Sa session sera fermée à sa prochaine synchro et ses fiches sont conservées. Dernière synchro\u00a0: {{lastSync}}. Tout travail ultérieur attendra sur son appareil jusqu’à la réactivation.',
      success: 'Compte de {{name}} désactivé',
    },
    reactivate: {
      label: 'Réactiver',
      title: 'Réactiver {{name}}\u00a0?',
      message: 'Cette personne pourra se reconnecter avec son mot de passe.',
      success: '{{name}} peut se reconnecter',
    },
  },
  invite: {
    open: 'Inviter',
    title: 'Inviter un collègue',
    hint: 'Cette personne recevra un lien et un code valables {{days}} jours.',
    role: 'Rôle',
    submit: 'Envoyer l’invitation',
    emailInUse: 'L’un de vos utilisateurs a déjà cette adresse.',
    success: 'Envoi de l’invitation à {{email}}',
  },
  roleHints: {
    staff: 'Loue, reprend et entretient les plantes.',
    admin:
      'Gère aussi les utilisateurs, la facturation, les imports, les exports et les réglages.',
  },
  invitationStatus: {
    queued: 'Envoi…',
    retrying: 'Retardée',
    sent: 'Envoyée',
    failed: 'Non envoyée',
    expired: 'Expirée',
  },
  expiresAt: 'Valable jusqu’au {{time}}',
  expiredAt: 'Expirée le {{time}}',
  mailProblem: {
    retrying: 'L’e-mail n’est pas encore parti. Frondlet continue d’essayer.',
    failed: 'L’e-mail n’a pas pu être envoyé. Vérifiez l’adresse.',
  },
  resend: 'Renvoyer',
  revoke: {
    label: 'Révoquer',
    title: 'Révoquer cette invitation\u00a0?',
    message: 'Le lien et le code envoyés à {{email}} ne fonctionneront plus.',
    success: 'Invitation révoquée',
  },
};
