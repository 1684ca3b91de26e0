import { catalogue } from './language';

/** The request's three flags, in the order that the form shows them. */
export const CONFIRMATIONS = ['adult', 'naturalPerson', 'ownBehalf'] as const;

export const eligibility = catalogue(
  {
    title: 'About you',
    intro: 'Handfast is for adults acting in their own name. We ask this once.',
    legalName: 'Full legal name',
    legalNameHint: 'As on your identity document. It appears with your signature.',
    birthDate: 'Date of birth',
    birthDateNotKept: 'Used to check your age, and not kept.',
    confirmThat: 'I confirm that',
    confirmations: {
      adult: 'I am 18 or over',
      naturalPerson: 'I am a natural person, not a company',
      ownBehalf: 'I act on my own behalf',
    },
    submit: 'Continue',
  },
  {
    title: 'À propos de vous',
    intro: 'Handfast s’adresse aux majeurs agissant en leur nom propre. Nous ne le demandons qu’une fois.',
    legalName: 'Nom légal complet',
    legalNameHint: 'Comme sur votre pièce d’identité. Il accompagne votre signature.',
    birthDate: 'Date de naissance',
    birthDateNotKept: 'Sert à vérifier votre âge, et n’est pas conservée.',
    confirmThat: 'Je confirme que',
    confirmations: {
      adult: 'J’ai 18 ans ou plus',
      naturalPerson: 'Je suis une personne physique, pas une société',
      ownBehalf: 'J’agis en mon nom propre',
    },
    submit: 'Continuer',
  },
);
