import { catalogue } from '@handfast/core/lang/language';

export const signInWords = catalogue(
  {
    pitch: 'Private agreements between people, signed on one exact version.',
    email: 'E-mail address',
    sendCode: 'Send me a code',
    verify: 'Verify a document',
    adultsOnly: 'For adults acting in their own name.',
    enterCode: 'Enter your code',
    sentTo: (email: string) => `We sent six digits to ${email}`,
    checking: 'Checking the code',
    codeSent: 'A new code is on its way.',
    ended: {
      expired: 'Your sign-in has ended. Sign in again: your drafts are still on this device.',
      signed_out: 'You are signed out, and your agreements are off this device.',
      deleted: 'Your account is closed and your data deleted.',
    },
  },
  {
    pitch: 'Des accords privés entre particuliers, signés sur une version exacte.',
    email: 'Adresse e-mail',
    sendCode: 'Recevoir un code',
    verify: 'Vérifier un document',
    adultsOnly: 'Pour les majeurs agissant en leur nom propre.',
    enterCode: 'Saisissez votre code',
    sentTo: (email) => `Nous avons envoyé six chiffres à ${email}`,
    checking: 'Vérification du code',
    codeSent: 'Un nouveau code est en route.',
    ended: {
      expired:
        'Votre session a pris fin. Reconnectez-vous\u00a0: vos brouillons sont toujours sur cet appareil.',
      signed_out: 'Votre session est fermée, et vos accords ne sont plus sur cet appareil.',
      deleted: 'Votre compte est fermé et vos données sont supprimées.',
    },
  },
);
