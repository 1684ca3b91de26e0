import { catalogue } from '@handfast/core/lang/language';

export const agreementsWords = catalogue(
  {
    tabs: {
      draft: 'Drafts',
      pending: 'Awaiting\nsignatures',
      completed: 'Completed',
      cancelled: 'Cancelled',
    },
    newAgreement: 'New agreement',
    create: 'Create',
    none: {
      title: 'No agreements yet',
      message: 'Write down what you have agreed, then invite the others to sign it.',
    },
    empty: {
      draft: { title: 'No drafts', message: 'What you write stays here until you send it.' },
      pending: {
        title: 'Nothing awaits a signature',
        message: 'Agreements that you send or are invited to appear here.',
      },
      completed: {
        title: 'Nothing completed yet',
        message: 'An agreement moves here once everyone has signed.',
      },
      cancelled: { title: 'Nothing cancelled', message: 'Cancelled and expired agreements are kept here.' },
    },
    untitled: 'Untitled draft',
    yourTurn: 'Your turn',
    onDevice: 'Only on this device',
    signed: (count: number, total: number) => `${count} of ${total} signed`,
    version: (number: number) => `Version ${number}`,
    waitingFor: (names: string) => `waiting for ${names}`,
    expiresIn: (dayCount: number) => (dayCount > 1 ? `expires in ${dayCount} days` : 'expires within a day'),
    justNow: 'Just now',
    minutesAgo: (count: number) => `${count} min ago`,
    hoursAgo: (count: number) => `${count} h ago`,
    yesterday: 'Yesterday',
  },
  {
    tabs: {
      draft: 'Brouillons',
      pending: 'En cours',
      completed: 'Conclus',
      cancelled: 'Annulés',
    },
    newAgreement: 'Nouvel accord',
    create: 'Créer',
    none: {
      title: 'Pas encore d’accord',
      message: 'Écrivez ce dont vous êtes convenus, puis invitez les autres à signer.',
    },
    empty: {
      draft: { title: 'Aucun brouillon', message: 'Ce que vous écrivez reste ici jusqu’à son envoi.' },
      pending: {
        title: 'Rien à signer',
        message: 'Les accords que vous envoyez ou recevez apparaissent ici.',
      },
      completed: {
        title: 'Aucun accord conclu',
        message: 'Un accord arrive ici quand tout le monde a signé.',
      },
      cancelled: {
        title: 'Aucun accord annulé',
        message: 'Les accords annulés ou expirés sont conservés ici.',
      },
    },
    untitled: 'Brouillon sans titre',
    yourTurn: 'À vous',
    onDevice: 'Seulement sur cet appareil',
    signed: (count, total) => `${count} ${count > 1 ? 'signatures' : 'signature'} sur ${total}`,
    version: (number) => `Version ${number}`,
    waitingFor: (names) => `on attend ${names}`,
    expiresIn: (dayCount) => (dayCount > 1 ? `expire dans ${dayCount} jours` : 'expire sous 24 h'),
    justNow: 'À l’instant',
    minutesAgo: (count) => `Il y a ${count} min`,
    hoursAgo: (count) => `Il y a ${count} h`,
    yesterday: 'Hier',
  },
);
