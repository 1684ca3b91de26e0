import type { Channel, DeliveryFailure, Factor, Phase, Role, SigningRole, Skip } from '../agreement/model';
import type { ParticipantLabel } from '../api/views';
import { catalogue, type Language } from './language';

interface Glossary {
  tagline: string;
  jurisdiction: string;
  disclaimer: string;
  /** Stands wherever a name is null. */
  erasedPerson: string;
  phase: Record<Phase, string>;
  role: Record<Role, string>;
  roleExplained: Record<Role, string>;
  channel: Record<Channel, string>;
  label: Record<ParticipantLabel, string>;
  deliveryFailure: Record<Channel, Record<DeliveryFailure, string>>;
  factor: Record<Factor | Skip['step'], string>;
  skipReason: Record<Skip['reason'], string>;
  consent: Record<SigningRole, string>;
  voided: (versionNumber: number) => string;
}

/** The words that the app, the guest pages, the messages and the PDF share. */
export const glossary = catalogue<Glossary>(
  {
    tagline: 'Agree in writing. Prove it later.',
    jurisdiction: 'Jurisdiction',
    disclaimer:
      'For ordinary private agreements. Handfast is not a notary or a certification authority, and does not replace public deeds, registries, probate or any other formality that the law requires.',
    erasedPerson: 'Former participant',
    phase: {
      draft: 'Draft',
      revising: 'Being revised',
      pending: 'Pending',
      completed: 'Completed',
      cancelled: 'Cancelled',
      expired: 'Expired',
    },
    role: { signer: 'Signer', witness: 'Witness', viewer: 'Viewer' },
    roleExplained: {
      signer: 'Agrees to the text and signs it as a party. The agreement needs this signature.',
      witness: 'Reads and signs as a witness, without being a party. The agreement needs this signature.',
      viewer: 'Reads the text and follows progress. Signs nothing and holds nobody up.',
    },
    channel: { email: 'E-mail', phone: 'Phone' },
    label: {
      not_sent: 'Not sent',
      sent: 'Sent',
      opened: 'Opened',
      signed: 'Signed',
      declined: 'Declined',
      revoked: 'Revoked',
      waiting: 'Waiting',
      not_delivered: 'Not delivered',
      link_expired: 'Link expired',
      wrong_contact: 'Wrong contact',
      cannot_sign: 'Cannot sign',
      must_sign_again: 'Must sign again',
      erased: 'Account deleted',
    },
    deliveryFailure: {
      email: {
        refused: 'The mail server refused this address.',
        unreachable: 'The mail server could not be reached.',
      },
      phone: {
        refused: 'The network refused this number.',
        unreachable: 'The SMS gateway could not be reached.',
      },
    },
    factor: {
      otp: 'One-time code',
      passkey: 'Passkey',
      device_auth: 'Device unlock',
      drawn: 'Drawn signature',
      browser_auth: 'Browser authentication',
    },
    skipReason: {
      not_registered: 'none registered',
      unusable_in_browser: 'registered, but could not be used in this browser',
      unavailable: 'not available without a passkey',
    },
    consent: {
      signer:
        'I have read this version and agree to it. I choose to sign electronically, as an adult acting in my own name.',
      witness:
        'I have read this version and sign it as a witness, not as a party. I choose to sign electronically, as an adult acting in my own name.',
    },
    voided: (number) => `Signed version ${number}, no longer counts`,
  },
  {
    tagline: 'Un accord écrit. Une preuve pour plus\u00A0tard.',
    jurisdiction: 'Juridiction',
    disclaimer:
      'Pour les accords privés ordinaires. Handfast n’est ni un notaire ni une autorité de certification, et ne remplace ni acte authentique, ni registre, ni succession, ni aucune autre formalité exigée par la loi.',
    erasedPerson: 'Ancien participant',
    phase: {
      draft: 'Brouillon',
      revising: 'En révision',
      pending: 'En attente',
      completed: 'Conclu',
      cancelled: 'Annulé',
      expired: 'Expiré',
    },
    role: { signer: 'Signataire', witness: 'Témoin', viewer: 'Lecteur' },
    roleExplained: {
      signer: 'Accepte le texte et le signe en tant que partie. L’accord exige cette signature.',
      witness: 'Lit et signe en tant que témoin, sans être partie. L’accord exige cette signature.',
      viewer: 'Lit le texte et suit l’avancement. Ne signe rien et ne retarde personne.',
    },
    channel: { email: 'E-mail', phone: 'Téléphone' },
    label: {
      not_sent: 'Non envoyé',
      sent: 'Envoyé',
      opened: 'Ouvert',
      signed: 'Signé',
      declined: 'Refusé',
      revoked: 'Révoqué',
      waiting: 'En attente',
      not_delivered: 'Non remis',
      link_expired: 'Lien expiré',
      wrong_contact: 'Mauvais contact',
      cannot_sign: 'Ne peut pas signer',
      must_sign_again: 'Doit resigner',
      erased: 'Compte supprimé',
    },
    deliveryFailure: {
      email: {
        refused: 'Le serveur de messagerie a refusé cette adresse.',
        unreachable: 'Le serveur de messagerie est resté injoignable.',
      },
      phone: {
        refused: 'Le réseau a refusé ce numéro.',
        unreachable: 'La passerelle SMS est restée injoignable.',
      },
    },
    factor: {
      otp: 'Code à usage unique',
      passkey: 'Clé d’accès',
      device_auth: 'Déverrouillage de l’appareil',
      drawn: 'Signature manuscrite',
      browser_auth: 'Authentification du navigateur',
    },
    skipReason: {
      not_registered: 'aucune enregistrée',
      unusable_in_browser: 'enregistrée, mais inutilisable dans ce navigateur',
      unavailable: 'indisponible sans clé d’accès',
    },
    consent: {
      signer:
        'J’ai lu cette version et je l’accepte. Je choisis de signer électroniquement, en tant que personne majeure agissant en mon nom propre.',
      witness:
        'J’ai lu cette version et je la signe en tant que témoin, sans y être partie. Je choisis de signer électroniquement, en tant que personne majeure agissant en mon nom propre.',
    },
    voided: (number) => `Version ${number} signée, ne compte plus`,
  },
);

/** Returns `name`, or the pseudonym of an erased person if there is none. */
export function getDisplayName(name: string | null | undefined, language: Language): string {
  return name ?? glossary[language].erasedPerson;
}
