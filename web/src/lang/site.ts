import { catalogue } from '@handfast/core/lang/language';

/** Words that every page uses. */
export const site = catalogue(
  {
    needsScript: 'Handfast needs JavaScript. Allow it for this site, then reload the page.',
    loading: 'Loading',
    retry: 'Retry',
    failed: 'This page could not be shown',
    about: 'About Handfast',
    notices: { help: 'Help', terms: 'Terms of use', privacy: 'Privacy' },
  },
  {
    needsScript: 'Handfast a besoin de JavaScript. Autorisez-le pour ce site, puis rechargez la page.',
    loading: 'Chargement',
    retry: 'Réessayer',
    failed: 'Cette page n’a pas pu s’afficher',
    about: 'À propos de Handfast',
    notices: { help: 'Aide', terms: 'Conditions', privacy: 'Confidentialité' },
  },
);
