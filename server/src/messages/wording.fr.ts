import type { Role } from '@handfast/core/agreement/model';
import type { wordingEn } from './wording.en';

const INVITED_TO: Record<Role, string> = { signer: 'signer', witness: 'signer comme témoin', viewer: 'lire' };

const ASKED: Record<Role, string> = {
  signer: 'Il vous est demandé de lire cet accord et, si vous l’acceptez, de le signer en tant que partie.',
  witness:
    'Il vous est demandé de lire cet accord et de le signer en tant que témoin. Vous n’en devenez pas partie.',
  viewer:
    'Vous avez le rôle de lecteur\u00a0: vous pouvez lire cet accord et suivre son avancement. Vous n’avez rien à signer.',
};

export const wordingFr: typeof wordingEn = {
  kinds: {
    invitation: ({ owner, title, role }) => [
      `${owner} vous invite à ${INVITED_TO[role]} «\u00a0${title}\u00a0»`,
      ASKED[role],
      'Il ne vous faut ni application ni compte.',
    ],
    new_version: ({ owner, title, role, version }) => [
      `${owner} a envoyé la version ${version} de «\u00a0${title}\u00a0»`,
      'L’accord a changé. Les signatures des versions précédentes ne comptent plus.',
      ASKED[role],
    ],
    new_link: ({ title }) => [
      `Votre nouveau lien vers «\u00a0${title}\u00a0»`,
      'Un nouveau lien a été demandé. Si ce n’est pas par vous, ignorez ce message.',
    ],
    your_turn: ({ title }) => [
      `C’est à vous de signer «\u00a0${title}\u00a0»`,
      'L’accord attend votre signature.',
    ],
    reminder: ({ title }) => [
      `Rappel\u00a0: «\u00a0${title}\u00a0» expire bientôt`,
      'C’est votre tour, et l’accord expirera si tout le monde n’a pas signé avant l’échéance.',
    ],
    completed: ({ title }) => [`Tout le monde a signé «\u00a0${title}\u00a0»`, 'L’accord est conclu.'],
    receipt: ({ title, role, version }) => [
      `Reçu\u00a0: vous avez signé la version ${version} de «\u00a0${title}\u00a0»${role === 'witness' ? ' en tant que témoin' : ''}`,
      'Conservez ce reçu. Il vous permettra de montrer exactement ce que vous avez signé, sans dépendre de nous.',
    ],
    revoked: ({ owner, title }) => [
      `${owner} a retiré votre invitation à «\u00a0${title}\u00a0»`,
      'Votre lien ne fonctionne plus. Vous n’avez rien à faire.',
    ],
    removed: ({ owner, title }) => [
      `${owner} a retiré votre nom de «\u00a0${title}\u00a0»`,
      'Votre lien ne fonctionne plus, et aucune de vos signatures ne comptera pour cet accord.',
    ],
    cancelled: ({ title }) => [
      `L’accord «\u00a0${title}\u00a0» a été annulé`,
      'Il ne peut plus être signé. Vous n’avez rien à faire.',
    ],
    expired: ({ title }) => [
      `L’accord «\u00a0${title}\u00a0» a expiré`,
      'L’échéance est passée avant que tout le monde ait signé\u00a0: il ne peut plus l’être.',
    ],
    someone_signed: ({ person, title }) => [
      `${person} a signé «\u00a0${title}\u00a0»`,
      'Nous vous enverrons l’exemplaire final quand tout le monde aura signé.',
    ],
    someone_declined: ({ person, title }) => [
      `${person} a refusé de signer «\u00a0${title}\u00a0»`,
      'L’accord reste ouvert, mais ne peut pas être conclu en l’état.',
    ],
    someone_left: ({ title }) => [
      `Une personne a quitté «\u00a0${title}\u00a0»`,
      'Elle a supprimé son compte\u00a0: aucune de ses signatures ne compte. Révisez l’accord pour la remplacer.',
    ],
    contact_corrected: ({ owner, person, title }) => [
      `${owner} a corrigé le contact de ${person} dans «\u00a0${title}\u00a0»`,
      'Votre signature n’en est pas affectée. La correction figure dans les preuves.',
    ],
    wrong_contact: ({ person, title }) => [
      `L’invitation de ${person} à «\u00a0${title}\u00a0» est arrivée chez quelqu’un d’autre`,
      'Corrigez le contact pour l’inviter de nouveau.',
    ],
    cannot_sign: ({ person, title }) => [
      `${person} ne peut pas prendre part à «\u00a0${title}\u00a0»`,
      'Son lien ne fonctionne plus. Si sa signature est nécessaire, révisez l’accord pour remplacer cette personne.',
    ],
    not_delivered: ({ person, title }) => [
      `Un message à ${person} au sujet de «\u00a0${title}\u00a0» n’a pas été remis`,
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
  resendAdvice: 'Vérifiez son contact, puis corrigez-le ou renvoyez l’invitation.',
  forwardAdvice: 'Dites-lui vous-même où en est l’accord. S’il est conclu, transmettez-lui votre exemplaire.',
  colon: ' : ',
  mustWait:
    'D’autres signent avant vous. Vous pouvez le lire dès maintenant, et nous vous préviendrons quand ce sera votre tour.',
  pdfAttached: 'Le PDF scellé est joint.',
  bothAttached:
    'Le PDF scellé et le dossier de preuves sont joints. Conservez les deux\u00a0: ils se vérifient même sans notre serveur.',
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
    skipped: 'Étapes ignorées',
    versionHash: 'Empreinte de la version',
    chainHead: (seq) => `Empreinte du journal, à l’événement ${seq}`,
    seal: 'Empreinte du sceau',
    code: 'Code de vérification',
  },
  privacy: 'Politique de confidentialité',
};
