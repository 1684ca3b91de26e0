import type { FaultCode } from '@handfast/core/checker/faults';
import { MAX_PACKAGE_BYTES, type UncheckablePackageError } from '@handfast/core/checker/package-files';
import { catalogue } from '@handfast/core/lang/language';

interface ReportWords {
  usage: string;
  refusal: Record<UncheckablePackageError['reason'] | 'unreadable' | 'bad_fingerprint', string>;
  check: Record<'files' | 'certificate', { title: string; passed: string }>;
  fault: Record<FaultCode, (subject: string) => string>;
  intact: string;
  altered: string;
  expectedSeal: string;
  compareSeal: string;
}

const MEGABYTES = MAX_PACKAGE_BYTES / 1_000_000;

/** What the offline checker prints. */
export const reportWords = catalogue<ReportWords>(
  {
    usage: 'Usage: npm run verify -- FILE.zip [--fingerprint FINGERPRINT]',
    refusal: {
      not_a_package: 'This file is not a Handfast evidence package, or it is damaged.',
      too_large: `This file unpacks to more than the limit of ${MEGABYTES} MB.`,
      unknown_format: 'This package is in a format that this checker does not know.',
      unreadable: 'That file could not be read. Check its name.',
      bad_fingerprint: 'A fingerprint has 64 characters, from 0 to 9 and A to F.',
    },
    check: {
      files: { title: 'Files', passed: 'Every file has the hash that SHA256SUMS lists.' },
      certificate: { title: 'Certificate', passed: 'SHA256SUMS was sealed with the key of seal.pem.' },
    },
    fault: {
      unreadable: () => 'What this check needs is missing or cannot be read.',
      file_altered: (name) => `${name} has been changed.`,
      file_missing: (name) => `${name} is missing.`,
      file_unlisted: (name) => `${name} is not in the sealed list of files.`,
      list_unsealed: () => 'The seal on SHA256SUMS does not hold.',
      other_certificate: () => 'The certificate is not the one that you expected.',
      version_altered: (number) => `Version ${number} is not the text that was frozen.`,
      version_unmatched: (number) => `Version ${number} is missing, or is not in the history.`,
      event_altered: (seq) => `Event ${seq} has been changed.`,
      event_misplaced: (seq) => `Event ${seq} does not follow from the one before it.`,
      head_differs: () => 'The history does not end at the event that was sealed.',
      seal_invalid: () => 'The seal on the history does not hold.',
      roster_altered: (number) => `The parties to version ${number} are not those that were sent.`,
      name_altered: (id) => `The name of participant ${id} has been changed or removed.`,
      participant_altered: (id) => `Participant ${id} differs from the history.`,
      signature_unmatched: (id) => `Signature ${id} is missing, or is not in the history.`,
      signature_altered: (id) => `The time, factors or statement of signature ${id} have been changed.`,
      signer_altered: (id) => `The personal details in signature ${id} have been changed or removed.`,
      drawing_altered: (id) => `The drawing of signature ${id} has been changed or removed.`,
      assertion_invalid: (id) => `The passkey assertion of signature ${id} does not sign its statement.`,
      agreement_altered: () => 'The status, the code or the deadline differs from the history.',
      event_not_permitted: (seq) => `Event ${seq} was not allowed by the history before it.`,
    },
    intact: 'This package is intact.',
    altered: 'This package is NOT intact. Do not rely on it.',
    expectedSeal: 'That is the fingerprint that you expected.',
    compareSeal:
      'Anyone can make a certificate: compare this fingerprint with a signing receipt or the server.',
  },
  {
    usage: 'Usage : npm run verify -- FICHIER.zip [--fingerprint EMPREINTE]',
    refusal: {
      not_a_package: 'Ce fichier n’est pas un dossier de preuves Handfast, ou il est endommagé.',
      too_large: `Une fois décompressé, ce fichier dépasse la limite de ${MEGABYTES} Mo.`,
      unknown_format: 'Ce dossier est dans un format que ce vérificateur ne connaît pas.',
      unreadable: 'Ce fichier n’a pas pu être lu. Vérifiez son nom.',
      bad_fingerprint: 'Une empreinte compte 64 caractères, de 0 à 9 et de A à F.',
    },
    check: {
      files: { title: 'Fichiers', passed: 'Chaque fichier a l’empreinte indiquée dans SHA256SUMS.' },
      certificate: { title: 'Certificat', passed: 'SHA256SUMS a été scellé avec la clé de seal.pem.' },
    },
    fault: {
      unreadable: () => 'Les données nécessaires à ce contrôle sont absentes ou illisibles.',
      file_altered: (name) => `${name} a été modifié.`,
      file_missing: (name) => `${name} est absent.`,
      file_unlisted: (name) => `${name} ne figure pas dans la liste scellée.`,
      list_unsealed: () => 'Le sceau de SHA256SUMS n’est pas valide.',
      other_certificate: () => 'Le certificat n’est pas celui que vous attendiez.',
      version_altered: (number) => `La version ${number} n’est pas le texte qui a été figé.`,
      version_unmatched: (number) => `La version ${number} est absente, ou ne figure pas dans l’historique.`,
      event_altered: (seq) => `L’événement ${seq} a été modifié.`,
      event_misplaced: (seq) => `L’événement ${seq} ne découle pas du précédent.`,
      head_differs: () => 'L’historique ne se termine pas par l’événement scellé.',
      seal_invalid: () => 'Le sceau de l’historique n’est pas valide.',
      roster_altered: (number) => `Les parties à la version ${number} ne sont pas celles de l’envoi.`,
      name_altered: (id) => `Le nom du participant ${id} a été modifié ou supprimé.`,
      participant_altered: (id) => `Le participant ${id} diffère de l’historique.`,
      signature_unmatched: (id) => `La signature ${id} est absente, ou ne figure pas dans l’historique.`,
      signature_altered: (id) =>
        `L’heure, les facteurs ou la déclaration de la signature ${id} ont été modifiés.`,
      signer_altered: (id) =>
        `Les données personnelles de la signature ${id} ont été modifiées ou supprimées.`,
      drawing_altered: (id) => `Le tracé de la signature ${id} a été modifié ou supprimé.`,
      assertion_invalid: (id) => `La clé d’accès de la signature ${id} n’a pas signé sa déclaration.`,
      agreement_altered: () => 'Le statut, le code ou l’échéance diffère de l’historique.',
      event_not_permitted: (seq) => `L’événement ${seq} n’était pas permis par l’historique qui le précède.`,
    },
    intact: 'Ce dossier est intact.',
    altered: 'Ce dossier n’est PAS intact. Ne vous y fiez pas.',
    expectedSeal: 'C’est bien l’empreinte que vous attendiez.',
    compareSeal:
      'N’importe qui peut créer un certificat : comparez cette empreinte à celle d’un reçu de signature ou du serveur.',
  },
);
