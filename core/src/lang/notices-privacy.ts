import { catalogue } from './language';
import type { Notice } from './notices-shape';

export const privacy = catalogue<Notice>(
  {
    title: 'Privacy',
    sections: ({ name, contact }) => [
      {
        heading: 'Who holds your data',
        text: `${name} runs this server and answers for the data on it. For any question, or to see, correct or erase your data, contact ${contact}.`,
      },
      {
        heading: 'If you have an account',
        text: 'We keep your e-mail address, legal name, date of birth, language, the public keys of your passkeys, and the agreements that you freeze. A draft stays on your device until you first freeze it.',
      },
      {
        heading: 'If you were invited',
        text: 'The person who invited you gave us your name and your address or number, so that we can send you the link, the codes and news of that agreement. We keep the name that you declare, and that you are an adult, but not your date of birth. If the invitation is not meant for you, open it and choose “This isn’t me”.',
      },
      {
        heading: 'When you sign',
        text: 'As evidence, we keep the image of your drawn signature, the time, the checks that you passed, how your browser or app describes itself, and a keyed hash of your network address. Your fingerprint, face and PIN never leave your device.',
      },
      {
        heading: 'Who sees what',
        text: 'Participants see the text, each other’s names and the progress. The owner sees everyone’s address or number. The evidence package of a completed agreement shows those of the signers and witnesses to one another. Anyone with the verification code sees the title, status, hash, initials, roles and signing dates, and never the text.',
      },
      {
        heading: 'Who else handles it',
        text: 'Messages pass through the operator’s mail and SMS providers. Your connection to this server is encrypted, but agreements are not encrypted end to end, so the operator can read them. There is no advertising, analytics or tracking cookie. Your device stores your sign-in, preferences, drafts, opened agreements and any signing under way.',
      },
      {
        heading: 'Deleting your data',
        text: '“Request data deletion” in Account closes your account at once. Your profile, passkeys, unsent drafts and your details in agreements that did not complete are erased. A completed agreement stays as evidence for its other parties: screens show a pseudonym, while its text, your signature and the sealed files stay as they were signed.',
      },
    ],
  },
  {
    title: 'Confidentialité',
    sections: ({ name, contact }) => [
      {
        heading: 'Qui détient vos données',
        text: `${name} exploite ce serveur et répond des données qui s’y trouvent. Pour toute question, ou pour consulter, corriger ou effacer vos données, contactez ${contact}.`,
      },
      {
        heading: 'Si vous avez un compte',
        text: 'Nous conservons votre adresse e-mail, votre nom légal, votre date de naissance, votre langue, les clés publiques de vos clés d’accès et les accords que vous figez. Un brouillon reste sur votre appareil tant que vous ne l’avez pas figé.',
      },
      {
        heading: 'Si vous avez reçu une invitation',
        text: 'La personne qui vous invite nous a donné votre nom et votre adresse ou numéro, pour que nous vous envoyions le lien, les codes et les nouvelles de cet accord. Nous conservons le nom que vous déclarez et le fait que vous avez 18 ans ou plus, mais pas votre date de naissance. Si l’invitation ne vous est pas destinée, ouvrez-la et choisissez « Ce n’est pas moi ».',
      },
      {
        heading: 'Quand vous signez',
        text: 'À titre de preuve, nous conservons l’image de votre signature, l’heure, les contrôles réussis, la description que votre navigateur ou application donne de lui-même, et une empreinte à clé de votre adresse réseau. Votre empreinte digitale, votre visage et votre code ne quittent jamais votre appareil.',
      },
      {
        heading: 'Qui voit quoi',
        text: 'Les participants voient le texte, les noms et l’avancement. L’expéditeur voit l’adresse ou le numéro de chacun. Le dossier de preuves d’un accord conclu montre aux signataires et témoins leurs coordonnées respectives. Quiconque détient le code de vérification voit le titre, le statut, l’empreinte, les initiales, les rôles et les dates de signature, jamais le texte.',
      },
      {
        heading: 'Qui d’autre intervient',
        text: 'Les messages passent par les prestataires d’e-mail et de SMS de l’exploitant. Votre connexion à ce serveur est chiffrée, mais les accords ne le sont pas de bout en bout : l’exploitant peut les lire. Il n’y a ni publicité, ni mesure d’audience, ni cookie de suivi. Votre appareil conserve votre connexion, vos préférences, vos brouillons, les accords ouverts et toute signature en cours.',
      },
      {
        heading: 'Supprimer vos données',
        text: 'Demander la suppression de vos données dans Compte ferme votre compte aussitôt. Votre profil, vos clés d’accès, vos brouillons non envoyés et vos informations dans les accords non conclus sont effacés. Un accord conclu reste une preuve pour ses autres parties : les écrans affichent un pseudonyme, tandis que son texte, votre signature et les fichiers scellés restent tels qu’ils ont été signés.',
      },
    ],
  },
);
