import type { ErrorDetails } from '../errors';
import type { AccountErrorWording, ErrorWording } from './errors.en';

const FIELDS: Record<string, string> = {
  title: 'Le titre',
  body: 'Le texte',
  jurisdiction: 'La note de juridiction',
  name: 'Le nom',
  legalName: 'Le nom',
  label: 'Le libellé',
  note: 'La note',
  email: 'L’adresse e-mail',
  contact: 'Le contact',
  birthDate: 'La date de naissance',
  code: 'Le code',
};

const formatFieldName = ({ field }: ErrorDetails): string =>
  field ? (FIELDS[field] ?? `Le champ «\u00a0${field}\u00a0»`) : 'La requête';
const formatLimit = ({ limit = 0 }: ErrorDetails): string => limit.toLocaleString('fr-FR');

function formatRetryAdvice({ retryAfterSeconds = 60 }: ErrorDetails): string {
  const minutes = Math.ceil(retryAfterSeconds / 60);
  if (minutes > 90) return `Réessayez dans ${Math.ceil(minutes / 60)} heures.`;
  return `Réessayez dans ${minutes === 1 ? 'une minute' : `${minutes} minutes`}.`;
}

export const errorsFr: ErrorWording = {
  offline: 'Connexion requise',
  timeout: 'Le serveur met trop de temps à répondre. Rien n’est perdu\u00a0: réessayez.',
  unauthorized: 'Votre connexion a pris fin. Reconnectez-vous pour continuer.',
  wrong_code: ({ attemptsLeft: left }) =>
    left
      ? `Code incorrect. Il reste ${left} ${left === 1 ? 'essai' : 'essais'}.`
      : 'Code incorrect, et il ne reste aucun essai. Demandez un nouveau code.',
  eligibility_needed: 'Confirmez d’abord que vous êtes une personne majeure agissant en son nom propre.',
  under_age: 'Il faut avoir 18 ans ou plus pour utiliser Handfast.',
  role_forbids: 'Votre rôle dans cet accord ne le permet pas.',
  not_found: 'Cet élément n’existe pas, ou vous n’y avez plus accès.',
  no_document: 'Aucun document trouvé',
  already_signed: 'Déjà signé',
  code_expired: 'Ce code a expiré. Demandez un nouveau code.',
  code_exhausted: 'Ce code a connu trop d’essais incorrects. Demandez un nouveau code.',
  link_expired: 'Ce lien a expiré. Vous pouvez en demander un nouveau.',
  link_replaced:
    'Un lien plus récent remplace celui-ci. Utilisez le dernier message, ou demandez un nouveau lien.',
  link_revoked: 'Cette invitation a été retirée.',
  link_corrected: 'L’expéditeur a modifié cette invitation\u00a0: ce lien ne fonctionne plus.',
  link_disowned: 'Cette invitation a été signalée comme envoyée à la mauvaise personne.',
  link_under_age: 'Cette invitation est close\u00a0: Handfast est réservé aux personnes de 18 ans ou plus.',
  ceremony_expired: 'Il ne s’est rien passé pendant une heure. Demandez un nouveau code pour continuer.',
  ceremony_ended:
    'Cette tentative de signature est terminée. Lisez la version actuelle, puis demandez un nouveau code.',
  request_too_large: 'La requête dépasse la limite de 1 Mo.',
  image_too_large: 'L’image de la signature dépasse la limite de 256 ko et de 2 048 pixels de côté.',
  invalid_input: (d) => `${formatFieldName(d)} n’est pas valide.`,
  required: (d) => `${formatFieldName(d)} manque.`,
  too_long: (d) => `${formatFieldName(d)} dépasse la limite de ${formatLimit(d)} caractères.`,
  forbidden_character: (d) =>
    `${formatFieldName(d)} contient un caractère caché ou abîmé à la ligne ${d.line}. Saisissez de nouveau cette ligne.`,
  invalid_code: 'Le code comporte six chiffres.',
  invalid_birth_date: 'Saisissez une date de naissance réelle et passée.',
  confirmation_needed: 'Les trois déclarations doivent être confirmées.',
  sms_unavailable: 'Ce serveur ne peut pas envoyer de SMS. Invitez plutôt par e-mail.',
  sms_country_refused: 'Ce serveur n’envoie pas de SMS vers ce pays. Invitez plutôt par e-mail.',
  code_not_delivered: 'Le code n’a pas pu être remis. Vérifiez l’adresse ou le numéro, puis réessayez.',
  being_revised: 'Cet accord est en révision\u00a0: la signature est suspendue.',
  agreement_completed: 'Cet accord est conclu et ne peut plus changer.',
  agreement_cancelled: 'Cet accord a été annulé.',
  agreement_expired: 'Cet accord a expiré avant que tout le monde ait signé.',
  participant_signed: 'Cette invitation a déjà servi à signer.',
  participant_declined: 'Cette invitation a été refusée. L’expéditeur peut la renvoyer.',
  link_still_valid: 'Ce lien fonctionne encore\u00a0: il n’en faut pas de nouveau.',
  not_your_turn: 'D’autres signent avant vous. Nous vous préviendrons quand ce sera votre tour.',
  step_out_of_order:
    'Cette étape n’est pas la suivante. Revenez en arrière et suivez les étapes dans l’ordre.',
  factor_not_passed: 'La signature mentionne une étape qui n’a pas été franchie.',
  passkey_required:
    'Confirmez d’abord avec votre clé d’accès. Si vous l’avez perdue, supprimez-la dans Compte.',
  passkey_refused: 'La clé d’accès n’a pas pu être vérifiée. Réessayez.',
  hash_mismatch: 'Ce n’est pas la version actuelle. Lisez la version actuelle avant de signer.',
  signature_too_short: 'Signature trop courte',
  image_invalid: 'L’image de la signature est illisible. Tracez-la de nouveau.',
  image_blank: 'L’image de la signature est vide. Tracez-la de nouveau.',
  integrity_error:
    'Erreur d’intégrité\u00a0: le dossier de cet accord ne correspond pas à son sceau. Contactez l’exploitant.',
  too_many_codes: (d) =>
    `Seuls ${formatLimit(d)} codes peuvent être envoyés en 15 minutes. ${formatRetryAdvice(d)}`,
  too_many_misses: (d) =>
    `La limite de ${formatLimit(d)} codes incorrects par jour est atteinte. ${formatRetryAdvice(d)}`,
  too_many_resends: (d) =>
    `Une personne peut recevoir ${formatLimit(d)} nouveaux liens par jour. ${formatRetryAdvice(d)}`,
  too_many_requests: (d) =>
    `Votre réseau a atteint sa limite de ${formatLimit(d)} essais. ${formatRetryAdvice(d)}`,
  server_error: 'Un problème est survenu de notre côté. Rien n’est perdu\u00a0: réessayez.',
  unavailable:
    'Le serveur est indisponible pour le moment. Rien n’est perdu\u00a0: réessayez dans un instant.',
};

export const accountErrorsFr: AccountErrorWording = {
  fresh_code_needed: 'Saisissez un nouveau code pour confirmer qu’il s’agit de vous.',
  owner_only: 'Seule la personne qui a créé l’accord peut le faire.',
  invalid_email: 'Saisissez une seule adresse e-mail, par exemple sam@example.org.',
  invalid_phone: 'Ce numéro de téléphone n’est pas complet. Vérifiez ses chiffres et son indicatif.',
  phone_needs_country: 'Commencez le numéro par l’indicatif du pays, par exemple +33.',
  invalid_deadline: 'Choisissez une échéance à venir, dans un an au plus.',
  duplicate_contact: ({ name }) => `${name} a déjà ce contact. Chaque personne doit avoir le sien.`,
  too_many_participants: (d) => `Un accord compte au plus ${formatLimit(d)} participants.`,
  too_many_versions: (d) =>
    `Un accord compte au plus ${formatLimit(d)} versions. Copiez-le dans un nouveau brouillon.`,
  too_many_passkeys: (d) => `Un compte a au plus ${formatLimit(d)} clés d’accès. Supprimez-en une d’abord.`,
  version_conflict: 'Une autre version a été figée entre-temps. Consultez-la, puis figez de nouveau.',
  nothing_changed: 'Rien n’a changé depuis la dernière version.',
  no_version: 'Figez d’abord une version.',
  no_signer: 'Ajoutez au moins un signataire.',
  order_incomplete:
    'Donnez à chaque signataire et témoin une place dans l’ordre de signature, ou désactivez cet ordre.',
  roster_changed: 'Les signataires ou les témoins ont changé\u00a0: il faut une nouvelle version.',
  not_sent_yet: 'Cet accord n’a pas encore été envoyé.',
  out_for_signature: 'Cet accord est en cours de signature. Révisez-le pour le modifier.',
  participant_not_invited: 'Cette personne n’a pas encore été invitée.',
  participant_revoked: 'Cette invitation a déjà été révoquée.',
  participant_wrong_contact:
    'Ce contact a été signalé comme celui de quelqu’un d’autre. Corrigez-le ou, s’il est juste, révisez l’accord, retirez la personne et ajoutez-la de nouveau.',
  participant_cannot_sign: 'Cette personne ne peut pas signer. Révisez l’accord pour la remplacer.',
  participant_erased: 'Cette personne a supprimé son compte. Elle ne peut qu’être remplacée.',
  contact_locked:
    'Ce contact fait déjà partie des preuves. Retirez la personne et ajoutez-la de nouveau dans une nouvelle version.',
  not_claimable: 'Cette invitation ne peut pas être ajoutée à votre compte.',
  device_auth_required: 'Déverrouillez d’abord votre appareil.',
  too_many_invitations: (d) =>
    `Vous pouvez envoyer ${formatLimit(d)} invitations par jour. ${formatRetryAdvice(d)}`,
};
