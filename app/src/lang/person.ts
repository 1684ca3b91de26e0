import { catalogue } from '@handfast/core/lang/language';

/** Adding someone, and all that can be done about one person. */
export const personWords = catalogue(
  {
    addParticipant: 'Add a participant',
    addViewer: 'Add a viewer',
    onlyViewers: 'To change who signs, revise the agreement.',
    name: 'Full name',
    invitedBefore: 'Invited before',
    role: 'Role',
    channel: 'Invite by',
    contact: { email: 'E-mail address', phone: 'Mobile number' },
    shownBack: (contact: string) => `The link and the codes go to ${contact}.`,
    add: { signer: 'Add signer', witness: 'Add witness', viewer: 'Add viewer' },
    addAndInvite: 'Add and invite',
    save: 'Save',
    saveAndInvite: 'Save and invite',
    oldLinkDies:
      'A new contact ends the earlier link and its codes. The correction is listed in the evidence.',
    added: (name: string) => `${name} is added.`,
    invited: (name: string) => `An invitation is on its way to ${name}.`,
    saved: 'Changes saved.',
    removed: (name: string) => `${name} is removed.`,
    revoked: (name: string) => `${name} no longer has access.`,
    history: 'History',
    step: (number: number, total: number) => `Step ${number} of ${total}`,
    actions: {
      edit: 'Edit',
      resend: 'Resend the invitation',
      revoke: 'Revoke the invitation',
      remove: 'Remove',
    },
    resend: (name: string, contact: string) => ({
      title: `Resend to ${name}?`,
      message: `A new link goes to ${contact}. Earlier links stop working.`,
      confirm: 'Resend',
    }),
    revoke: (name: string) => ({
      title: `Revoke the invitation of ${name}?`,
      message: 'Their link stops working, they lose access, and they are told.',
      confirm: 'Revoke',
    }),
    removalNeedsNewVersion:
      'You can then no longer resume, even if you add them again: it takes a new version, which everyone signs anew.',
    stillNeeded:
      'Their signature is still needed. To complete without them, revise the agreement and remove them.',
    remove: (name: string) => ({
      title: `Remove ${name}?`,
      message:
        'They were already invited, so they lose access and are told. What they did stays in the record.',
      confirm: 'Remove',
    }),
  },
  {
    addParticipant: 'Ajouter un participant',
    addViewer: 'Ajouter un lecteur',
    onlyViewers: 'Pour changer qui signe, révisez l’accord.',
    name: 'Nom complet',
    invitedBefore: 'Déjà invités',
    role: 'Rôle',
    channel: 'Inviter par',
    contact: { email: 'Adresse e-mail', phone: 'Numéro de mobile' },
    shownBack: (contact) => `Le lien et les codes iront à\u00a0: ${contact}.`,
    add: { signer: 'Ajouter le signataire', witness: 'Ajouter le témoin', viewer: 'Ajouter le lecteur' },
    addAndInvite: 'Ajouter et inviter',
    save: 'Enregistrer',
    saveAndInvite: 'Enregistrer et inviter',
    oldLinkDies:
      'Un nouveau contact met fin à l’ancien lien et à ses codes. La correction figure dans les preuves.',
    added: (name) => `${name} figure dans l’accord.`,
    invited: (name) => `Une invitation est en route pour ${name}.`,
    saved: 'Modifications enregistrées.',
    removed: (name) => `${name} ne figure plus dans l’accord.`,
    revoked: (name) => `${name} n’a plus accès.`,
    history: 'Historique',
    step: (number, total) => `Étape ${number} sur ${total}`,
    actions: {
      edit: 'Modifier',
      resend: 'Renvoyer l’invitation',
      revoke: 'Révoquer l’invitation',
      remove: 'Retirer',
    },
    resend: (name, contact) => ({
      title: `Renvoyer à ${name}\u00a0?`,
      message: `Un nouveau lien part vers ${contact}. Les précédents cessent de fonctionner.`,
      confirm: 'Renvoyer',
    }),
    revoke: (name) => ({
      title: `Révoquer l’invitation envoyée à ${name}\u00a0?`,
      message: 'Son lien cesse de fonctionner. Cette personne perd l’accès et en est prévenue.',
      confirm: 'Révoquer',
    }),
    removalNeedsNewVersion:
      'Vous ne pourrez plus reprendre la signature, même en rajoutant cette personne\u00a0: il faudra une nouvelle version, que tout le monde signera.',
    stillNeeded:
      'Sa signature reste nécessaire. Pour conclure sans elle, révisez l’accord et retirez cette personne.',
    remove: (name) => ({
      title: `Retirer ${name}\u00a0?`,
      message:
        'Déjà invitée, cette personne perd l’accès et en est prévenue. Ses actions restent au dossier.',
      confirm: 'Retirer',
    }),
  },
);
