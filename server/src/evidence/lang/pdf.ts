import type { Channel, Surface } from '@handfast/core/agreement/model';
import { catalogue } from '@handfast/core/lang/language';

export const pdfWords = catalogue(
  {
    frozen: (number: number, time: string) => `Version ${number}, frozen on ${time}`,
    completed: (time: string) => `Completed on ${time}`,
    notCompleted: (status: string) => `Not completed · ${status}`,
    endOfText: (number: number) => `End of the text of version ${number}`,
    signatures: 'Signatures',
    signedOn: (time: string) => `Signed on ${time}`,
    notSigned: 'Has not signed this version',
    hashOf: (number: number) => `Hash of version ${number} (SHA-256)`,
    code: 'Verification code',
    page: 'Page',
    of: 'of',

    certificate: 'Signing certificate',
    intro: (host: string) =>
      `The Handfast server at ${host} made this certificate from its records. For each person it sets apart what the server checked, what their device reported and what they declared themselves. Times are those of the server’s clock, in Coordinated Universal Time (UTC).`,
    document: 'The document',
    title: 'Title',
    status: 'Status',
    progress: (signed: number, required: number) => `${signed} of ${required} signed`,
    sent: 'Sent for signature',
    deadline: 'Deadline',
    made: 'This file was made',

    signed: 'Signed',
    checked: 'Checked by the server',
    passedCode: {
      email: (contact: string) => `Entered the one-time code sent by e-mail to ${contact}.`,
      phone: (contact: string) => `Entered the one-time code sent by SMS to ${contact}.`,
    } satisfies Record<Channel, unknown>,
    erased: '(erased)',
    passkey: 'Signed the hashes of this version and of its parties with a registered passkey.',
    reported: 'Reported by the device',
    surface: {
      app: 'The signature was drawn in the Handfast app.',
      web: 'The signature was drawn in a web browser.',
    } satisfies Record<Surface, string>,
    unlocked: 'The device was unlocked with its biometrics or PIN.',
    declared: 'Declared by the person',
    legalName: 'Full name, as declared',
    eligible: 'Is 18 or over, is a natural person and acts on their own behalf.',
    skipped: 'Steps skipped',
    skip: (step: string, reason: string) => `${step}: ${reason}.`,
    corrected: 'Contact corrected',
    earlier: 'Earlier signatures',

    record: 'The sealed record',
    textHash: 'Hash of the text',
    rosterHash: 'Hash of the parties',
    head: (count: number) => `Hash of the ${count} events`,
    fingerprint: 'Seal fingerprint',
    meaning: 'How to read this certificate',
    shows: 'What it shows',
    showsText:
      'Whoever signed had control of the e-mail address or phone number named, and confirmed this exact text and these parties. A hash is a fingerprint of data: changing one character gives another hash.',
    limits: 'What it does not show',
    limitsText:
      'No identity document was checked, so names and ages are as declared. The times and the seal are the server’s own, not an independent authority’s.',
    check: 'How to check it',
    checkText: (url: string) =>
      `Scan the QR code or open ${url}, then choose “Check my copy”. Without the server, the evidence package can be checked by itself, as its README explains.`,
  },
  {
    frozen: (number, time) => `Version ${number}, figée le ${time}`,
    completed: (time) => `Conclu le ${time}`,
    notCompleted: (status) => `Non conclu · ${status}`,
    endOfText: (number) => `Fin du texte de la version ${number}`,
    signatures: 'Signatures',
    signedOn: (time) => `Signé le ${time}`,
    notSigned: 'N’a pas signé cette version',
    hashOf: (number) => `Empreinte de la version ${number} (SHA-256)`,
    code: 'Code de vérification',
    page: 'Page',
    of: 'sur',

    certificate: 'Certificat de signature',
    intro: (host) =>
      `Le serveur Handfast ${host} a établi ce certificat d’après ses registres. Pour chaque personne, il distingue ce que le serveur a vérifié, ce que l’appareil a signalé et ce qu’elle a elle-même déclaré. Les heures sont celles de l’horloge du serveur, en temps universel coordonné (UTC).`,
    document: 'Le document',
    title: 'Titre',
    status: 'Statut',
    progress: (signed, required) => `${signed} signature${signed > 1 ? 's' : ''} sur ${required}`,
    sent: 'Envoi pour signature',
    deadline: 'Échéance',
    made: 'Création de ce fichier',

    signed: 'Signature',
    checked: 'Vérifié par le serveur',
    passedCode: {
      email: (contact) => `A saisi le code à usage unique envoyé par e-mail à ${contact}.`,
      phone: (contact) => `A saisi le code à usage unique envoyé par SMS au ${contact}.`,
    },
    erased: '(effacé)',
    passkey: 'A signé les empreintes de cette version et de ses parties avec une clé d’accès enregistrée.',
    reported: 'Signalé par l’appareil',
    surface: {
      app: 'La signature a été tracée dans l’application Handfast.',
      web: 'La signature a été tracée dans un navigateur.',
    },
    unlocked: 'L’appareil a été déverrouillé par biométrie ou par code.',
    declared: 'Déclaré par la personne',
    legalName: 'Nom complet déclaré',
    eligible: 'A 18 ans ou plus, est une personne physique et agit pour son propre compte.',
    skipped: 'Étapes ignorées',
    skip: (step, reason) => `${step}\u00A0: ${reason}.`,
    corrected: 'Contact corrigé',
    earlier: 'Signatures antérieures',

    record: 'Le registre scellé',
    textHash: 'Empreinte du texte',
    rosterHash: 'Empreinte des parties',
    head: (count) => `Empreinte des ${count} événements`,
    fingerprint: 'Empreinte du sceau',
    meaning: 'Comment lire ce certificat',
    shows: 'Ce qu’il établit',
    showsText:
      'La personne qui a signé contrôlait l’adresse e-mail ou le numéro indiqué, et a confirmé ce texte exact et ces parties. Une empreinte résume des données\u00A0: changer un seul caractère en donne une autre.',
    limits: 'Ce qu’il n’établit pas',
    limitsText:
      'Aucune pièce d’identité n’a été contrôlée\u00A0: les noms et les âges sont déclarés. Les heures et le sceau sont ceux du serveur, et non d’une autorité indépendante.',
    check: 'Comment le vérifier',
    checkText: (url) =>
      `Scannez le code QR ou ouvrez ${url}, puis choisissez «\u00A0Vérifier ma copie\u00A0». Sans le serveur, le dossier de preuves se vérifie seul, comme l’explique son fichier README.`,
  },
);
