import { catalogue } from '@handfast/core/lang/language';

export const home = catalogue(
  {
    lead: 'Private agreements between adults, signed on one exact version. For a loan, a flat share or the sale of a car.',
    open: 'Open the app',
    verify: 'Verify a document',
    points: {
      freeze: {
        title: 'Freeze one exact text',
        text: 'Everyone reads and signs the same version. Any change makes a new one, and shows what changed.',
      },
      invite: {
        title: 'Give each person a role',
        text: 'Invite signers, witnesses and viewers. They need only their link: no app and no account.',
      },
      sign: {
        title: 'Sign in layers',
        text: 'A one-time code and a drawn signature, with a passkey and the phone’s own lock where there is one.',
      },
      keep: {
        title: 'Keep the proof',
        text: 'Everyone who signs gets a sealed PDF and an evidence package that can be checked without us.',
      },
    },
  },
  {
    lead: 'Des accords privés entre majeurs, signés sur une version exacte. Pour un prêt, une colocation ou la vente d’une voiture.',
    open: 'Ouvrir l’application',
    verify: 'Vérifier un document',
    points: {
      freeze: {
        title: 'Figez un texte exact',
        text: 'Tout le monde lit et signe la même version. Toute modification en crée une nouvelle, et montre ce qui a changé.',
      },
      invite: {
        title: 'Donnez un rôle à chacun',
        text: 'Invitez signataires, témoins et lecteurs. Leur lien suffit, sans application ni compte.',
      },
      sign: {
        title: 'Signez en plusieurs étapes',
        text: 'Un code à usage unique et une signature manuscrite, avec une clé d’accès et le verrou du téléphone s’il y en a.',
      },
      keep: {
        title: 'Gardez la preuve',
        text: 'Chaque personne qui signe reçoit un PDF scellé et un dossier de preuves, vérifiables sans nous.',
      },
    },
  },
);
