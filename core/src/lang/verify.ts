import type { CheckName, ExportKind, Verification } from '../api/verify-views';
import { catalogue } from './language';

interface Outcome {
  title: string;
  explanation: string;
}

interface VerifyWords {
  title: string;
  intro: string;
  scan: {
    open: string;
    hint: string;
    notOurs: string;
    torchOn: string;
    torchOff: string;
    ask: string;
    denied: string;
    unavailable: string;
  };
  type: { title: string; open: string; label: string; hint: string; invalid: string; submit: string };
  checking: string;
  result: Record<Verification['result'] | 'no_document', Outcome>;
  /** Shown with a match, so that nobody takes it for a signed agreement. */
  notCompleted: string;
  closedOn: (status: string, date: string) => string;
  version: (number: number) => string;
  summary: string;
  checks: string;
  notSigned: string;
  noSigners: string;
  versionHash: string;
  sealFingerprint: string;
  events: (count: number) => string;
  passed: string;
  failed: string;
  check: Record<CheckName, { title: string; passed: string; failed: string }>;
  another: string;
  copy: {
    invite: string;
    action: string;
    another: string;
    back: string;
    privacy: string;
    unreadable: string;
    genuine: Record<ExportKind, string>;
    made: (versionNumber: number, date: string, status: string) => string;
    outdated: string;
    altered: Outcome;
  };
}

/** The wording of Verify, in the app and on the public page. */
export const verifyWords = catalogue<VerifyWords>(
  {
    title: 'Verify',
    intro: 'Check that a Handfast document is genuine, and see where it stands.',
    scan: {
      open: 'Scan the QR code',
      hint: 'Point at the QR code on the document',
      notOurs: 'This QR code holds no verification code.',
      torchOn: 'Turn the torch on',
      torchOff: 'Turn the torch off',
      ask: 'The camera is used only to read the QR code. No picture is kept or sent.',
      denied: 'The camera is not allowed. Type the code instead.',
      unavailable: 'The camera could not be started. Type the code instead.',
    },
    type: {
      title: 'Type the code',
      open: 'Type the code instead',
      label: 'Verification code',
      hint: '12 letters and digits, beside the QR code on every page.',
      invalid: 'A verification code has 12 letters and digits, and no U. Check it and try again.',
      submit: 'Verify',
    },
    checking: 'Checking the record',
    result: {
      match: {
        title: 'Match',
        explanation: 'The text, the signatures and the history are as they were sealed.',
      },
      mismatch: {
        title: 'Mismatch',
        explanation:
          'The stored text is not the one that was frozen. Rely on your own PDF and evidence package.',
      },
      integrity_error: {
        title: 'Integrity error',
        explanation: 'The record was changed after it was sealed. Rely on your own PDF and evidence package.',
      },
      no_document: {
        title: 'No document found',
        explanation: 'No document on this server has that code. Check each character, or scan the QR code.',
      },
    },
    notCompleted: 'The record is genuine, but this agreement is not completed.',
    closedOn: (status, date) => `${status} ${date}`,
    version: (number) => `Version ${number}`,
    summary: 'Summary',
    checks: 'Checks',
    notSigned: 'Not signed',
    noSigners: 'This version has not been sent to anyone.',
    versionHash: 'Version hash (SHA-256)',
    sealFingerprint: 'Seal fingerprint (SHA-256)',
    events: (count) => (count === 1 ? '1 event' : `${count} events`),
    passed: 'Passed',
    failed: 'Failed',
    check: {
      versions: {
        title: 'Text',
        passed: 'Every version gives the hash recorded when it was frozen.',
        failed: 'A version does not give the hash recorded when it was frozen.',
      },
      chain: {
        title: 'History',
        passed: 'Each event follows from the one before it.',
        failed: 'An event was changed, moved or removed.',
      },
      seal: {
        title: 'Seal',
        passed: 'The server’s seal covers the latest event.',
        failed: 'The server’s seal does not cover this history.',
      },
      roster: {
        title: 'Parties',
        passed: 'Names, roles and order are as the history records them.',
        failed: 'A party’s details differ from the history.',
      },
      signatures: {
        title: 'Signatures',
        passed: 'Each signature, with its drawing and factors, is as it was made.',
        failed: 'A signature differs from the history.',
      },
      status: {
        title: 'Status',
        passed: 'The title, the status and the deadline follow from the history.',
        failed: 'The title, the status, the deadline or an action does not follow from the history.',
      },
    },
    another: 'Verify another document',
    copy: {
      invite: 'Have the PDF or the evidence package? Check that not one byte has changed.',
      action: 'Check my copy',
      another: 'Check another copy',
      back: 'Back to the agreement',
      privacy: 'The file stays on this device. Only its hash is sent.',
      unreadable: 'That file could not be read. Choose it again.',
      genuine: { pdf: 'This PDF is a true copy', evidence: 'This evidence package is a true copy' },
      made: (versionNumber, date, status) =>
        `Version ${versionNumber}, made on ${date}. Status then: ${status}.`,
      outdated: 'The agreement has moved on since this file was made.',
      altered: {
        title: 'This file is not a true copy',
        explanation:
          'Handfast did not make it for this agreement, or it has changed since. Printing, scanning or saving a file anew also changes it.',
      },
    },
  },
  {
    title: 'Vérifier',
    intro: 'Vérifiez l’authenticité d’un document Handfast et voyez où il en est.',
    scan: {
      open: 'Scanner le code QR',
      hint: 'Visez le code QR du document',
      notOurs: 'Ce code QR ne contient aucun code de vérification.',
      torchOn: 'Allumer la lampe',
      torchOff: 'Éteindre la lampe',
      ask: 'La caméra sert uniquement à lire le code QR. Aucune image n’est conservée ni envoyée.',
      denied: 'La caméra n’est pas autorisée. Saisissez plutôt le code.',
      unavailable: 'La caméra n’a pas pu démarrer. Saisissez plutôt le code.',
    },
    type: {
      title: 'Saisissez le code',
      open: 'Saisir le code',
      label: 'Code de vérification',
      hint: '12 lettres et chiffres, à côté du code QR de chaque page.',
      invalid: 'Un code de vérification compte 12 lettres et chiffres, sans U. Vérifiez-le et réessayez.',
      submit: 'Vérifier',
    },
    checking: 'Vérification du dossier',
    result: {
      match: {
        title: 'Conforme',
        explanation: 'Le texte, les signatures et l’historique sont tels qu’ils ont été scellés.',
      },
      mismatch: {
        title: 'Non conforme',
        explanation:
          'Le texte conservé n’est pas celui qui a été figé. Fiez-vous à votre PDF et à votre dossier de preuves.',
      },
      integrity_error: {
        title: 'Erreur d’intégrité',
        explanation:
          'Les données ont été modifiées après leur scellement. Fiez-vous à votre PDF et à votre dossier de preuves.',
      },
      no_document: {
        title: 'Aucun document trouvé',
        explanation:
          'Aucun document de ce serveur ne porte ce code. Vérifiez chaque caractère ou scannez le code QR.',
      },
    },
    notCompleted: 'Le dossier est authentique, mais cet accord n’est pas conclu.',
    closedOn: (status, date) => `${status} le ${date}`,
    version: (number) => `Version ${number}`,
    summary: 'Résumé',
    checks: 'Contrôles',
    notSigned: 'Non signé',
    noSigners: 'Cette version n’a été envoyée à personne.',
    versionHash: 'Empreinte de la version (SHA-256)',
    sealFingerprint: 'Empreinte du sceau (SHA-256)',
    events: (count) => (count < 2 ? `${count} événement` : `${count} événements`),
    passed: 'Réussi',
    failed: 'Échec',
    check: {
      versions: {
        title: 'Texte',
        passed: 'Chaque version donne l’empreinte relevée quand elle a été figée.',
        failed: 'Une version ne donne pas l’empreinte relevée quand elle a été figée.',
      },
      chain: {
        title: 'Historique',
        passed: 'Chaque événement découle du précédent.',
        failed: 'Un événement a été modifié, déplacé ou supprimé.',
      },
      seal: {
        title: 'Sceau',
        passed: 'Le sceau du serveur couvre le dernier événement.',
        failed: 'Le sceau du serveur ne couvre pas cet historique.',
      },
      roster: {
        title: 'Parties',
        passed: 'Les noms, les rôles et l’ordre sont ceux de l’historique.',
        failed: 'Les informations d’une partie diffèrent de l’historique.',
      },
      signatures: {
        title: 'Signatures',
        passed: 'Chaque signature, avec son tracé et ses facteurs, est restée telle quelle.',
        failed: 'Une signature diffère de l’historique.',
      },
      status: {
        title: 'Statut',
        passed: 'Le titre, le statut et l’échéance découlent de l’historique.',
        failed: 'Le titre, le statut, l’échéance ou une action ne découle pas de l’historique.',
      },
    },
    another: 'Vérifier un autre document',
    copy: {
      invite: 'Vous avez le PDF ou le dossier de preuves\u00A0? Vérifiez qu’aucun octet n’a changé.',
      action: 'Vérifier ma copie',
      another: 'Vérifier une autre copie',
      back: 'Revenir à l’accord',
      privacy: 'Le fichier reste sur cet appareil. Seule son empreinte est envoyée.',
      unreadable: 'Ce fichier n’a pas pu être lu. Choisissez-le de nouveau.',
      genuine: { pdf: 'Ce PDF est une copie fidèle', evidence: 'Ce dossier de preuves est une copie fidèle' },
      made: (versionNumber, date, status) =>
        `Version ${versionNumber}, fichier créé le ${date}. Statut à cette date\u00A0: ${status}.`,
      outdated: 'L’accord a évolué depuis la création de ce fichier.',
      altered: {
        title: 'Ce fichier n’est pas une copie fidèle',
        explanation:
          'Handfast ne l’a pas créé pour cet accord, ou il a changé depuis. Imprimer, numériser ou réenregistrer un fichier le modifie aussi.',
      },
    },
  },
);
