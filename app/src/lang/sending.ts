import { catalogue } from '@handfast/core/lang/language';

/** The confirmations that move a whole agreement on. */
export const sendingWords = catalogue(
  {
    send: {
      title: 'Send the invitations?',
      confirm: 'Send now',
      open: 'Send invitations',
      done: 'The invitations are on their way.',
    },
    eachGets: (number: number) => `Each person gets their own link to version ${number}.`,
    invited: 'Who is invited',
    asked: { signer: 'To sign', witness: 'To witness', viewer: 'To read' },
    by: { email: 'by e-mail to', phone: 'by SMS to' },
    notInvited: (names: string) => `Not invited, though their signature is still needed: ${names}.`,
    notSigning: 'You are not signing this yourself.',
    deadline: 'Deadline',
    inDays: (count: number) => `In ${count} days`,
    expiresOn: (date: string) => `Unless everyone has signed, it expires on ${date}.`,
    newVersion: {
      open: (number: number) => `Freeze version ${number}`,
      title: (number: number) => `Freeze and send version ${number}?`,
      confirm: 'Freeze and send',
      voids: (names: string) => `These signatures will no longer count: ${names}.`,
      done: (number: number) => `Version ${number} is frozen and sent.`,
    },
    revise: {
      open: 'Revise the agreement',
      title: 'Revise this agreement?',
      message:
        'Signing pauses while you change the text or the people. Signatures stand until you freeze a new version, and you can resume without one.',
      confirm: 'Pause and revise',
    },
    resume: {
      open: 'Resume signing',
      title: 'Resume signing?',
      message: (number: number) =>
        `Version ${number} goes back out as it was. Its signatures stand, and those whose turn it is are told.`,
      confirm: 'Resume',
      confirmDropping: 'Discard edits and resume',
    },
    dropsEdits: 'Your edits to the text will be discarded.',
    cancel: {
      open: 'Cancel the agreement',
      title: 'Cancel this agreement?',
      message: 'Nobody can sign it any more, and everyone invited is told. This is final.',
      confirm: 'Cancel it for everyone',
      decline: 'Keep it',
    },
    delete: {
      open: 'Delete draft',
      title: 'Delete this draft?',
      message: 'Its versions and its people are erased for good. It was never sent, so nobody is told.',
      confirm: 'Delete for good',
      decline: 'Keep it',
    },
  },
  {
    send: {
      title: 'Envoyer les invitations\u00a0?',
      confirm: 'Envoyer maintenant',
      open: 'Envoyer les invitations',
      done: 'Les invitations sont en route.',
    },
    eachGets: (number) => `Chacun reçoit son propre lien vers la version ${number}.`,
    invited: 'Qui est invité',
    asked: { signer: 'Pour signer', witness: 'Pour témoigner', viewer: 'Pour lire' },
    by: { email: 'par e-mail à', phone: 'par SMS au' },
    notInvited: (names) => `Sans invitation, alors que leur signature reste nécessaire\u00a0: ${names}.`,
    notSigning: 'Vous ne signez pas vous-même.',
    deadline: 'Échéance',
    inDays: (count) => `Dans ${count} jours`,
    expiresOn: (date) => `Si tous n’ont pas signé, l’accord expire le ${date}.`,
    newVersion: {
      open: (number) => `Figer la version ${number}`,
      title: (number) => `Figer et envoyer la version\u00a0${number}\u00a0?`,
      confirm: 'Figer et envoyer',
      voids: (names) => `Ces signatures ne compteront plus\u00a0: ${names}.`,
      done: (number) => `La version ${number} est figée et envoyée.`,
    },
    revise: {
      open: 'Réviser l’accord',
      title: 'Réviser cet accord\u00a0?',
      message:
        'La signature est suspendue pendant que vous modifiez le texte ou les participants. Les signatures valent jusqu’à ce que vous figiez une nouvelle version, et vous pouvez reprendre sans en créer.',
      confirm: 'Suspendre et réviser',
    },
    resume: {
      open: 'Reprendre la signature',
      title: 'Reprendre la signature\u00a0?',
      message: (number) =>
        `La version ${number} repart telle quelle. Ses signatures valent toujours, et ceux dont c’est le tour sont prévenus.`,
      confirm: 'Reprendre',
      confirmDropping: 'Abandonner et reprendre',
    },
    dropsEdits: 'Vos modifications du texte seront abandonnées.',
    cancel: {
      open: 'Annuler l’accord',
      title: 'Annuler cet accord\u00a0?',
      message: 'Plus personne ne pourra le signer, et tous les invités seront prévenus. C’est définitif.',
      confirm: 'L’annuler pour tous',
      decline: 'Le garder',
    },
    delete: {
      open: 'Supprimer le brouillon',
      title: 'Supprimer ce brouillon\u00a0?',
      message:
        'Ses versions et ses participants sont effacés pour de bon. Il n’a jamais été envoyé\u00a0: personne n’est prévenu.',
      confirm: 'Supprimer pour de bon',
      decline: 'Le garder',
    },
  },
);
