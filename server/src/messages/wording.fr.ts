import type { Role } from '@handfast/core/agreement/model';
import type { wordingEn } from './wording.en';

const INVITED_TO: Record<Role, string> = { signer: 'signer', witness: 'signer comme témoin', viewer: 'lire' };

const ASKED: Record<Role, string> = {
  signer: 'Il vous est demandé de lire cet accord et, si vous l’acceptez, de le signer en tant que partie.',
  witness:
    'Il vous est demandé de lire cet accord et de le signer en tant que témoin. Vous n’en devenez pas partie.',
  viewer:
    'Vous avez le rôle de lecteur : vous pouvez lire cet accord et suivre son avancement. Vous n’avez rien à signer.',
};

export const wordingFr: typeof wordingEn = {
  kinds: {
    invitation: ({ owner, title, role }) => [
      `${owner} vous invite à ${INVITED_TO[role]} « ${title} »`,
      ASKED[role],
      'Il ne vous faut ni application ni compte.',
    ],
    new_version: ({ owner, title, role, version }) => [
      `${owner} a envoyé la version ${version} de « ${title} »`,
      'L’accord a changé. Les signatures des versions précédentes ne comptent plus.',
      ASKED[role],
    ],
    new_link: ({ title }) => [
      `Votre nouveau lien vers « ${title} »`,
      'Un nouveau lien a été demandé. Si ce n’est pas par vous, ignorez ce message.',
    ],
    your_turn: ({ title }) => [`C’est à vous de signer « ${title} »`, 'L’accord attend votre signature.'],
    reminder: ({ title }) => [
      `Rappel : « ${title} » expire bientôt`,
      'C’est votre tour, et l’accord expirera si tout le monde n’a pas signé avant l’échéance.',
    ],
    completed: ({ title }) => [`Tout le monde a signé « ${title} »`, 'L’accord est conclu.'],
    receipt: ({ title, role, version }) => [
      `Reçu : vous avez signé la version ${version} de « ${title} »${role === 'witness' ? ' en tant que témoin' : ''}`,
      'Conservez ce reçu. Il vous permettra de montrer exactement ce que vous avez signé, sans dépendre de nous.',
    ],
    revoked: ({ owner, title }) => [
      `${owner} a retiré votre invitation à « ${title} »`,
      'Votre lien ne fonctionne plus. Vous n’avez rien à faire.',
    ],
    removed: ({ owner, title }) => [
      `${owner} a retiré votre nom de « ${title} »`,
      'Votre lien ne fonctionne plus, et aucune de vos signatures ne comptera pour cet accord.',
    ],
    cancelled: ({ title }) => [
      `L’accord « ${title} » a été annulé`,
      'Il ne peut plus être signé. Vous n’avez rien à faire.',
    ],
    expired: ({ title }) => [
      `L’accord « ${title} » a expiré`,
      'L’échéance est passée avant que tout le monde ait signé : il ne peut plus l’être.',
    ],
    someone_signed: ({ person, title }) => [
      `${person} a signé « ${title} »`,
      'Nous vous enverrons l’exemplaire final quand tout le monde aura signé.',
    ],
    someone_declined: ({ person, title }) => [
      `${person} a refusé de signer « ${title} »`,
      'L’accord reste ouvert, mais ne peut pas être conclu en l’état.',
    ],
    someone_left: ({ title }) => [
      `Une personne a quitté « ${title} »`,
      'Elle a supprimé son compte : aucune de ses signatures ne compte. Révisez l’accord pour la remplacer.',
    ],
    contact_corrected: ({ owner, person, title }) => [
      `${owner} a corrigé le contact de ${person} dans « ${title} »`,
      'Votre signature n’en est pas affectée. La correction figure dans les preuves.',
    ],
    wrong_contact: ({ person, title }) => [
      `L’invitation de ${person} à « ${title} » est arrivée chez quelqu’un d’autre`,
      'Corrigez le contact pour l’inviter de nouveau.',
    ],
    cannot_sign: ({ person, title }) => [
      `${person} ne peut pas prendre part à « ${title} »`,
      'Son lien ne fonctionne plus. Si sa signature est nécessaire, révisez l’accord pour remplacer cette personne.',
    ],
    not_delivered: ({ person, title }) => [
      `Un message à ${person} au sujet de « ${title} » n’a pas été remis`,
      'Vérifiez son contact, puis corrigez-le ou renvoyez l’invitation.',
    ],
  },
  code: {
    sign_in: {
      heading: 'Votre code de connexion',
      line: (code) => `${code} est votre code de connexion Handfast`,
    },
    signing: {
      heading: 'Votre code de signature',
      line: (code) => `${code} est votre code de signature Handfast`,
    },
    advice: 'Il est valable 10 minutes. Ne le communiquez à personne.',
    notYou: 'Si vous ne l’avez pas demandé, ignorez ce message.',
  },
  mustWait:
    'D’autres signent avant vous. Vous pouvez le lire dès maintenant, et nous vous préviendrons quand ce sera votre tour.',
  pdfAttached: 'Le PDF scellé est joint.',
  bothAttached:
    'Le PDF scellé et le dossier de preuves sont joints. Conservez les deux : ils se vérifient même sans notre serveur.',
  linkAdvice:
    'Ce lien vous est réservé et fonctionne pendant 14 jours. Ensuite, il vous permet d’en demander un nouveau.',
  action: {
    sign: 'Lire et signer',
    read: 'Lire l’accord',
    copy: 'Obtenir votre exemplaire',
    verify: 'Vérifier cet accord',
    open: 'Ouvrir dans Handfast',
  },
  fact: {
    agreement: 'Accord',
    from: 'Envoyé par',
    deadline: 'Échéance',
    signed: 'Signé le',
    factors: 'Facteurs',
    skipped: 'Étapes passées',
    versionHash: 'Empreinte de la version',
    chainHead: (seq) => `Tête de chaîne (événement ${seq})`,
    seal: 'Empreinte du sceau',
    code: 'Code de vérification',
  },
  privacy: 'Politique de confidentialité',
};
