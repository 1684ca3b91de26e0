import { catalogue } from './language';
import type { Notice } from './notices-shape';

export const help = catalogue<Notice>(
  {
    title: 'Help',
    sections: ({ name, contact }) => [
      {
        heading: 'How does it work?',
        text: 'One person writes the agreement, freezes a version and invites the others. Each reads that exact version and signs it. When every signer and witness has signed, each of them gets the sealed PDF and the evidence package.',
      },
      {
        heading: 'Do I need the app to sign?',
        text: 'No. Open the link in your invitation, ask for a code, read and sign in your browser. You need an account only to write an agreement of your own.',
      },
      {
        heading: 'What do the roles mean?',
        text: 'A signer agrees to the text as a party. A witness reads and signs without being a party. A viewer reads and follows progress, and signs nothing.',
      },
      {
        heading: 'What is the version hash?',
        text: 'A fingerprint of the frozen text. Change one comma and the hash changes. Your device works it out again from the text that it shows you, and your signature counts for that hash alone.',
      },
      {
        heading: 'What if the agreement changes after I sign?',
        text: 'A change to the text, or to who signs, makes a new version. Your earlier signature stops counting, you are invited again, and you can see exactly what changed. A completed agreement cannot be changed.',
      },
      {
        heading: 'My code has not arrived',
        text: 'Look in your spam folder. A code is valid for 10 minutes and allows five tries, and you can ask for three in 15 minutes. Never pass a code on, not even to the person who invited you.',
      },
      {
        heading: 'My link has expired',
        text: 'A link works for 14 days. Open it all the same and ask for a new one, which goes to the same address or number. That is also how you get your copy again later.',
      },
      {
        heading: 'I have lost my passkey',
        text: 'Sign in with your e-mail address, remove the passkey in Account, and register a new one.',
      },
      {
        heading: 'How do I check a document?',
        text: 'Scan its QR code in Verify, or type its 12-character code. Then use “Check my copy” to learn whether your file is, byte for byte, one that this server made.',
      },
      {
        heading: 'What does a signature prove?',
        text: 'That someone in control of the invited address or number signed one exact text, with these parties, at a recorded time. Handfast checks no identity document, so it does not prove who that person was.',
      },
      {
        heading: 'Who can help me?',
        text: `For the agreement itself, ask the person who invited you. For the service, contact ${name}: ${contact}.`,
      },
    ],
  },
  {
    title: 'Aide',
    sections: ({ name, contact }) => [
      {
        heading: 'Comment ça marche ?',
        text: 'Une personne rédige l’accord, en fige une version et invite les autres. Chacun lit cette version exacte et la signe. Quand tous les signataires et témoins ont signé, chacun d’eux reçoit le PDF scellé et le dossier de preuves.',
      },
      {
        heading: 'Faut-il l’application pour signer ?',
        text: 'Non. Ouvrez le lien de votre invitation, demandez un code, lisez et signez dans votre navigateur. Un compte ne sert qu’à rédiger vos propres accords.',
      },
      {
        heading: 'Que signifient les rôles ?',
        text: 'Un signataire accepte le texte en tant que partie. Un témoin lit et signe sans être partie. Un lecteur lit et suit l’avancement, sans rien signer.',
      },
      {
        heading: 'Qu’est-ce que l’empreinte d’une version ?',
        text: 'Un condensé du texte figé. Changez une virgule et l’empreinte change. Votre appareil la recalcule à partir du texte qu’il vous montre, et votre signature ne vaut que pour cette empreinte.',
      },
      {
        heading: 'Et si l’accord change après ma signature ?',
        text: 'Modifier le texte, ou ceux qui signent, crée une nouvelle version. Votre signature précédente ne compte plus, vous recevez une nouvelle invitation et vous voyez exactement ce qui a changé. Un accord conclu ne peut plus être modifié.',
      },
      {
        heading: 'Mon code n’arrive pas',
        text: 'Regardez dans vos courriers indésirables. Un code est valable 10 minutes et permet cinq essais, et vous pouvez en demander trois en 15 minutes. Ne transmettez jamais un code, pas même à la personne qui vous invite.',
      },
      {
        heading: 'Mon lien a expiré',
        text: 'Un lien fonctionne 14 jours. Ouvrez-le quand même et demandez-en un nouveau, qui partira à la même adresse ou au même numéro. C’est aussi ainsi que vous retrouverez votre exemplaire plus tard.',
      },
      {
        heading: 'J’ai perdu ma clé d’accès',
        text: 'Connectez-vous avec votre adresse e-mail, supprimez la clé d’accès dans Compte, puis enregistrez-en une nouvelle.',
      },
      {
        heading: 'Comment vérifier un document ?',
        text: 'Scannez son code QR dans Vérifier, ou saisissez son code de 12 caractères. Utilisez ensuite « Vérifier ma copie » pour savoir si votre fichier est, à l’octet près, l’un de ceux que ce serveur a produits.',
      },
      {
        heading: 'Que prouve une signature ?',
        text: 'Qu’une personne ayant accès à l’adresse ou au numéro invité a signé un texte exact, avec ces parties, à une heure enregistrée. Handfast ne contrôle aucune pièce d’identité et ne prouve donc pas qui était cette personne.',
      },
      {
        heading: 'Qui peut m’aider ?',
        text: `Pour l’accord lui-même, adressez-vous à la personne qui vous invite. Pour le service, contactez ${name} (${contact}).`,
      },
    ],
  },
);
