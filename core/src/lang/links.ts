import { catalogue } from './language';

/** What an invitation's link shows, live or dead. */
export const links = catalogue(
  {
    invites: {
      signer: (owner: string) => `${owner} invites you to sign`,
      witness: (owner: string) => `${owner} invites you to sign as a witness`,
      viewer: (owner: string) => `${owner} invites you to read an agreement`,
    },
    yourRole: {
      signer: 'You read the whole text before you decide.',
      witness: 'A witness signs without becoming a party.',
      viewer: 'You can follow it, and have nothing to sign.',
    },
    answered: { signed: 'You have signed this agreement', declined: 'You declined this agreement' },
    phase: {
      revising: 'This agreement is being revised',
      completed: 'This agreement is completed',
      cancelled: 'This agreement was cancelled',
      expired: 'This agreement has expired',
    },
    codeOpens: {
      signed: 'Get a code to see your receipt, and who has yet to sign.',
      declined: 'You can still read it. To sign after all, ask the owner to invite you again.',
      revising: 'Signing is paused, and you will be told when you can sign. You can still read it.',
      completed: 'Get a code to read it and download your copy.',
      cancelled: 'It can no longer be signed. You can still read it.',
      expired: 'Its deadline passed before everyone had signed. You can still read it.',
    },
    invitationFor: 'Invitation for',
    validUntil: 'Link valid until',
    sendCode: (contact: string) => `Send a code to ${contact}`,
    notMe: 'This isn’t me',
    notMeTitle: 'Not meant for you?',
    notMeText:
      'We will tell the sender that they have the wrong contact. This invitation will stop working for good.',
    notMeConfirm: 'Yes, it isn’t me',
    renew: 'Send me a new link',
    renewedTitle: 'A new link is on its way',
    renewedText: (contact: string) => `We sent it to ${contact}. Open it from there.`,
    dead: {
      link_expired: {
        title: 'This link has expired',
        text: 'A link works for 14 days. We can send a new one to the same address or number.',
      },
      link_replaced: {
        title: 'There is a newer link',
        text: 'Use the link in your latest message about this agreement, or ask for a new one.',
      },
      link_revoked: {
        title: 'This invitation was withdrawn',
        text: 'If you did not expect that, ask the person who invited you.',
      },
      link_corrected: {
        title: 'This invitation has moved',
        text: 'The sender corrected the address or number. If it is meant for you, look for a new message there.',
      },
      link_disowned: {
        title: 'This invitation is closed',
        text: 'It was marked as sent to the wrong person, and the sender has been told. If that was a mistake, ask them to add you again.',
      },
      link_under_age: {
        title: 'Handfast is for adults',
        text: 'You must be 18 or over to take part. The sender has been told that you cannot sign, but not why.',
      },
      not_found: {
        title: 'This link does not work',
        text: 'It may have been cut short. Open it again from your message, or copy the whole of it.',
      },
    },
  },
  {
    invites: {
      signer: (owner) => `${owner} vous invite à signer`,
      witness: (owner) => `${owner} vous invite à signer comme témoin`,
      viewer: (owner) => `${owner} vous invite à lire un accord`,
    },
    yourRole: {
      signer: 'Vous lisez tout le texte avant de décider.',
      witness: 'Un témoin signe sans devenir partie.',
      viewer: 'Vous pouvez le suivre, sans rien signer.',
    },
    answered: { signed: 'Vous avez signé cet accord', declined: 'Vous avez refusé cet accord' },
    phase: {
      revising: 'Cet accord est en révision',
      completed: 'Cet accord est conclu',
      cancelled: 'Cet accord a été annulé',
      expired: 'Cet accord a expiré',
    },
    codeOpens: {
      signed: 'Demandez un code pour voir votre reçu, et qui doit encore signer.',
      declined:
        'Vous pouvez encore le lire. Pour signer malgré tout, demandez à l’expéditeur de vous réinviter.',
      revising: 'La signature est suspendue, et nous vous dirons quand signer. Vous pouvez encore le lire.',
      completed: 'Demandez un code pour le lire et télécharger votre exemplaire.',
      cancelled: 'Il ne peut plus être signé. Vous pouvez encore le lire.',
      expired: 'Son échéance est passée avant que tous aient signé. Vous pouvez encore le lire.',
    },
    invitationFor: 'Invitation pour',
    validUntil: 'Lien valable jusqu’au',
    sendCode: (contact) => `Envoyer un code à ${contact}`,
    notMe: 'Ce n’est pas moi',
    notMeTitle: 'Ce n’est pas pour vous ?',
    notMeText:
      'Nous dirons à l’expéditeur qu’il s’est trompé de contact. Cette invitation cessera définitivement de fonctionner.',
    notMeConfirm: 'Oui, ce n’est pas moi',
    renew: 'M’envoyer un nouveau lien',
    renewedTitle: 'Un nouveau lien est en route',
    renewedText: (contact) => `Nous l’avons envoyé à ${contact}. Ouvrez-le depuis ce message.`,
    dead: {
      link_expired: {
        title: 'Ce lien a expiré',
        text: 'Un lien fonctionne 14 jours. Nous pouvons en envoyer un nouveau à la même adresse ou au même numéro.',
      },
      link_replaced: {
        title: 'Il existe un lien plus récent',
        text: 'Utilisez le lien de votre dernier message sur cet accord, ou demandez-en un nouveau.',
      },
      link_revoked: {
        title: 'Cette invitation a été retirée',
        text: 'Si cela vous surprend, adressez-vous à la personne qui l’a envoyée.',
      },
      link_corrected: {
        title: 'Cette invitation a été redirigée',
        text: 'L’expéditeur a corrigé l’adresse ou le numéro. Si elle vous est destinée, un nouveau message vous y attend.',
      },
      link_disowned: {
        title: 'Cette invitation est close',
        text: 'Elle a été signalée comme envoyée à la mauvaise personne, et l’expéditeur en est informé. Si c’est une erreur, demandez-lui de vous ajouter de nouveau.',
      },
      link_under_age: {
        title: 'Handfast est réservé aux majeurs',
        text: 'Il faut avoir 18 ans ou plus pour participer. L’expéditeur sait que vous ne pouvez pas signer, mais pas pourquoi.',
      },
      not_found: {
        title: 'Ce lien ne fonctionne pas',
        text: 'Il a peut-être été tronqué. Rouvrez-le depuis votre message, ou copiez-le en entier.',
      },
    },
  },
);
