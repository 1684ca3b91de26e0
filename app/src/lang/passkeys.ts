import { catalogue } from '@handfast/core/lang/language';

export const passkeyWords = catalogue(
  {
    title: 'Passkeys',
    added: (day: string) => `Added ${day}`,
    register: 'Register a passkey',
    why: 'A passkey adds a step that only your device can pass. Once you have one, it is asked for each time you sign.',
    label: 'Name of this passkey',
    thisDevice: 'This device',
    create: 'Create the passkey',
    registered: 'The passkey is registered.',
    notMade:
      'No passkey was made. This device may already hold one for Handfast, or lack a screen lock. An iPhone needs Face ID or Touch ID.',
    unsupported: 'This device cannot make passkeys.',
    remove: (label: string) => `Remove ${label}`,
    removal: (label: string) => ({
      title: `Remove “${label}”?`,
      message: 'It can no longer be used to sign. Signatures made with it still count.',
      confirm: 'Remove the passkey',
    }),
    removed: 'The passkey is removed.',
  },
  {
    title: 'Clés d’accès',
    added: (day) => `Ajoutée le ${day}`,
    register: 'Enregistrer une clé d’accès',
    why: 'Une clé d’accès ajoute une étape que seul votre appareil peut franchir. Elle vous sera demandée à chaque signature.',
    label: 'Nom de cette clé d’accès',
    thisDevice: 'Cet appareil',
    create: 'Créer la clé d’accès',
    registered: 'La clé d’accès est enregistrée.',
    notMade:
      'Aucune clé n’a été créée. Cet appareil en a peut-être déjà une pour Handfast, ou n’a pas de verrouillage. Un iPhone exige Face ID ou Touch ID.',
    unsupported: 'Cet appareil ne peut pas créer de clé d’accès.',
    remove: (label) => `Retirer ${label}`,
    removal: (label) => ({
      title: `Retirer «\u00a0${label}\u00a0»\u00a0?`,
      message: 'Elle ne pourra plus servir à signer. Les signatures déjà faites comptent toujours.',
      confirm: 'Retirer la clé d’accès',
    }),
    removed: 'La clé d’accès est retirée.',
  },
);
