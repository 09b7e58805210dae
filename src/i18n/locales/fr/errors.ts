import type {Translation} from '../en';

export const errors: Translation['errors'] = {
  network: 'Le serveur est injoignable. Vérifiez votre connexion et réessayez.',
  timeout: 'Le serveur a mis trop de temps à répondre. Réessayez.',
  insecure_url: 'L’adresse du serveur doit commencer par https://.',
  invalid_request: 'Le serveur a refusé cette demande. Vérifiez votre saisie.',
  invalid_credentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
  invalid_token: 'Votre session a expiré. Veuillez vous reconnecter.',
  user_inactive:
    'Votre compte a été désactivé. Contactez votre administrateur.',
  plan_inactive: 'Abonnement inactif, contactez votre administrateur',
  forbidden: 'Seul un administrateur peut faire cela.',
  not_found:
    'Le serveur n’a pas cette fiche. Elle n’est peut-être pas encore synchronisée.',
  last_admin:
    'Votre organisation doit garder au moins un administrateur actif.',
  conflict:
    'Quelqu’un a fait une modification entre-temps. Vérifiez et réessayez.',
  limit_exceeded: 'C’est trop volumineux pour être traité en une fois.',
  invalid_file: 'Ce fichier est illisible.',
  rate_limited: 'Trop de tentatives. Attendez 15 minutes et réessayez.',
  internal_error:
    'Le serveur a rencontré un problème. Réessayez dans un instant.',
  service_unavailable:
    'Le serveur est indisponible pour le moment. Réessayez dans un instant.',
  storage_full:
    'Le stockage de l’appareil est plein. Libérez de l’espace et réessayez. Votre saisie est toujours là.',
  storage_unreadable:
    'L’enregistrement a échoué, car les données de l’appareil sont illisibles. Réessayez. Sinon, déconnectez-vous puis reconnectez-vous\u00a0; le travail non envoyé est conservé.',
  storage_unwritable:
    'L’enregistrement sur l’appareil a échoué. Si son stockage est plein, libérez de l’espace et réessayez. Votre saisie est toujours là.',
  validation_failed: 'L’enregistrement a échoué. Vérifiez votre saisie.',
  missing_documentation:
    'Il manque une photo, le constat d’état ou la signature.',
  missing_reference: 'Cela renvoie à une fiche qui n’existe plus.',
  invalid_transition: 'Ce n’est plus possible, car le statut a changé.',
  plant_already_rented: 'Plante déjà louée par un autre utilisateur',
  plant_not_available: 'Cette plante est en soins ou retirée.',
  rental_already_returned: 'Cette plante a déjà été reprise.',
  duplicate_plant_code: 'Une autre plante a déjà ce code.',
  in_use: 'Cette fiche est encore utilisée et ne peut pas être supprimée.',
  stale_write: 'Quelqu’un a enregistré une version plus récente.',
  unknown: 'Une erreur s’est produite. Veuillez réessayer.',
};
