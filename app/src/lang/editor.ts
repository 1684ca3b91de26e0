import { catalogue } from '@handfast/core/lang/language';

export const editorWords = catalogue(
  {
    draft: 'Draft',
    draftOf: (number: number) => `Draft of version ${number}`,
    title: 'Title',
    body: 'Text of the agreement',
    bodyPlaceholder:
      'Write what you have agreed: who does what, by when, and what happens if not.\n\nStart a line with # to make it a heading.',
    heading: 'Heading',
    jurisdiction: 'Jurisdiction note',
    jurisdictionPlaceholder: 'Optional: whose law applies',
    preview: 'Preview',
    edit: 'Back to editing',
    doneTyping: 'Done typing',
    nothingToPreview: 'Nothing is written yet.',
    saveState: { saving: 'Saving', saved: 'Saved on this device', failed: 'Not saved' },
    deviceFull: 'The draft could not be saved on this device. Free some space and try again.',
    freeze: 'Freeze version',
    frozen: (number: number) => `Version ${number} is frozen.`,
    notCopied: (names: string) => `Could not be added from the copy: ${names}.`,
    overtaken: (base: number, current: number) =>
      `These edits started from version ${base}. Version ${current} has been frozen since.`,
    deleteDraft: {
      confirm: 'Delete draft',
      title: 'Delete this draft?',
      message: 'It exists only on this device, and cannot be brought back.',
    },
    dropEdits: {
      confirm: 'Discard edits',
      title: 'Discard your edits?',
      message: 'The text goes back to the last frozen version.',
    },
    locked: {
      title: 'This text cannot be edited now',
      message: 'Only the owner edits, and only while the agreement is a draft or being revised.',
    },
    openAgreement: 'Open the agreement',
  },
  {
    draft: 'Brouillon',
    draftOf: (number) => `Brouillon de la version ${number}`,
    title: 'Titre',
    body: 'Texte de l’accord',
    bodyPlaceholder:
      'Écrivez ce dont vous êtes convenus\u00a0: qui fait quoi, pour quand, et ce qui se passe sinon.\n\nCommencez une ligne par # pour en faire un intertitre.',
    heading: 'Intertitre',
    jurisdiction: 'Note de juridiction',
    jurisdictionPlaceholder: 'Facultatif\u00a0: le droit applicable',
    preview: 'Aperçu',
    edit: 'Revenir à la saisie',
    doneTyping: 'Terminer la saisie',
    nothingToPreview: 'Rien n’est encore écrit.',
    saveState: { saving: 'Enregistrement', saved: 'Enregistré ici', failed: 'Non enregistré' },
    deviceFull: 'Le brouillon n’a pas pu être enregistré sur cet appareil. Libérez de l’espace et réessayez.',
    freeze: 'Figer la version',
    frozen: (number) => `La version ${number} est figée.`,
    notCopied: (names) => `Impossible de reprendre de la copie\u00a0: ${names}.`,
    overtaken: (base, current) =>
      `Ces modifications partent de la version ${base}. La version ${current} a été figée depuis.`,
    deleteDraft: {
      confirm: 'Supprimer le brouillon',
      title: 'Supprimer ce brouillon\u00a0?',
      message: 'Il n’existe que sur cet appareil et ne pourra pas être récupéré.',
    },
    dropEdits: {
      confirm: 'Abandonner les modifications',
      title: 'Abandonner vos modifications\u00a0?',
      message: 'Le texte revient à la dernière version figée.',
    },
    locked: {
      title: 'Ce texte n’est pas modifiable pour le moment',
      message: 'Seul son auteur le modifie, tant que l’accord est un brouillon ou en révision.',
    },
    openAgreement: 'Ouvrir l’accord',
  },
);
