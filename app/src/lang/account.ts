import { catalogue } from '@handfast/core/lang/language';

export const accountWords = catalogue(
  {
    born: (day: string) => `Born ${day}`,
    appearance: 'Appearance',
    appearances: { system: 'System', light: 'Light', dark: 'Dark' },
    language: 'Language',
    notices: 'Help, terms and privacy',
    noticeTabs: { help: 'Help', terms: 'Terms', privacy: 'Privacy' },
    confirmItIsYou: 'Confirm that it is you',
    signOut: {
      title: 'Sign out',
      question: 'Sign out of this device?',
      message: 'Your agreements stay in your account, and are taken off this device.',
      drafts: (count: number) =>
        count > 1
          ? `${count} drafts exist only on this device, and will be erased. Freeze them first to keep them.`
          : '1 draft exists only on this device, and will be erased. Freeze it first to keep it.',
      hereOnly: 'Clear this device anyway',
    },
    deletion: {
      title: 'Request data deletion',
      message:
        'Your account is closed at once, and this cannot be undone. Export first whatever you want to keep.',
      goes: 'What goes',
      going: [
        'Your profile, sign-ins and passkeys.',
        'Drafts that you never sent, and your details in agreements that did not complete.',
        'Your open agreements are cancelled. In other people’s, you count as having declined, and your signature stops counting.',
      ],
      stays: 'What stays',
      staying: [
        'A completed agreement stays as evidence while another party remains: its text, your signature and its sealed files, as they were signed.',
        'Screens and Verify show a pseudonym in place of your name. Signing up again brings nothing back.',
      ],
      confirm: 'Delete my data',
    },
  },
  {
    born: (day) => `Naissance\u00a0: ${day}`,
    appearance: 'Apparence',
    appearances: { system: 'Système', light: 'Claire', dark: 'Sombre' },
    language: 'Langue',
    notices: 'Aide, conditions et confidentialité',
    noticeTabs: { help: 'Aide', terms: 'Conditions', privacy: 'Confidentialité' },
    confirmItIsYou: 'Confirmez que c’est bien vous',
    signOut: {
      title: 'Se déconnecter',
      question: 'Vous déconnecter de cet appareil\u00a0?',
      message: 'Vos accords restent dans votre compte et sont retirés de cet appareil.',
      drafts: (count) =>
        count > 1
          ? `${count} brouillons n’existent que sur cet appareil et seront effacés. Figez-les d’abord pour les garder.`
          : '1 brouillon n’existe que sur cet appareil et sera effacé. Figez-le d’abord pour le garder.',
      hereOnly: 'Vider quand même cet appareil',
    },
    deletion: {
      title: 'Demander la suppression des données',
      message:
        'Votre compte est fermé aussitôt, sans retour possible. Exportez d’abord ce que vous voulez garder.',
      goes: 'Ce qui disparaît',
      going: [
        'Votre profil, vos sessions et vos clés d’accès.',
        'Vos brouillons jamais envoyés, et vos coordonnées dans les accords non conclus.',
        'Vos accords en cours sont annulés. Dans ceux des autres, un refus est inscrit à votre place et votre signature ne compte plus.',
      ],
      stays: 'Ce qui reste',
      staying: [
        'Un accord conclu reste une preuve tant qu’une autre partie demeure\u00a0: son texte, votre signature et ses fichiers scellés, tels qu’ils ont été signés.',
        'Les écrans et la vérification affichent un pseudonyme à la place de votre nom. Une nouvelle inscription ne restaure rien.',
      ],
      confirm: 'Supprimer mes données',
    },
  },
);
