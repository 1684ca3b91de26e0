import { catalogue } from '@handfast/core/lang/language';

export const guest = catalogue(
  {
    journey: { code: 'Get a code', read: 'Read', sign: 'Sign' },
    noAccount: 'You need no app and no account.',
    code: 'Six-digit code',
    underAgeTitle: 'Are you under 18?',
    underAgeText: (date: string) =>
      `You gave ${date} as your date of birth. Handfast is for adults, so confirming it closes this invitation for good.`,
    underAgeConfirm: 'Yes, I am under 18',
    underAgeCorrect: 'Correct the date',
    pdf: 'Download PDF',
    evidence: 'Download evidence package',
    readAgreement: 'Read the agreement',
    backToReceipt: 'Back to my receipt',
  },
  {
    journey: { code: 'Recevoir un code', read: 'Lire', sign: 'Signer' },
    noAccount: 'Il ne faut ni application ni compte.',
    code: 'Code à six chiffres',
    underAgeTitle: 'Avez-vous moins de 18 ans\u00a0?',
    underAgeText: (date) =>
      `Vous avez indiqué le ${date} comme date de naissance. Handfast est réservé aux majeurs\u00a0: confirmer clôt définitivement cette invitation.`,
    underAgeConfirm: 'Oui, j’ai moins de 18 ans',
    underAgeCorrect: 'Corriger la date',
    pdf: 'Télécharger le PDF',
    evidence: 'Télécharger le dossier de preuves',
    readAgreement: 'Lire l’accord',
    backToReceipt: 'Revenir à mon reçu',
  },
);
