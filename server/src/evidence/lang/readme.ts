import { catalogue } from '@handfast/core/lang/language';
import { glossary } from '@handfast/core/lang/glossary';

interface Facts {
  status: string;
  versionNumber: number;
  sha256: string;
  url: string;
  fingerprint: string;
}

const COMMANDS = `  sha256sum -c SHA256SUMS
  openssl x509 -in seal.pem -pubkey -noout > ../seal-public-key.pem
  openssl dgst -sha256 -verify ../seal-public-key.pem -signature SHA256SUMS.sig SHA256SUMS
  openssl x509 -in seal.pem -noout -fingerprint -sha256`;

export const readme = catalogue<(facts: Facts) => string>(
  ({ status, versionNumber, sha256, url, fingerprint }) => `HANDFAST EVIDENCE PACKAGE (format 1)

This is the record of one agreement. Keep the zip file as it is: it can be
checked even if the server that made it is gone.

  Status: ${status}
  Hash of version ${versionNumber}: ${sha256}
  Seal fingerprint: ${fingerprint}

WHAT IS HERE

  agreement.pdf    The text, the signatures and a certificate. Start here.
  agreement.json   The status, the parties and the seal on the history
  versions.json    Each version's hash, with its text if it was sent
  events.json      The history; each event holds the hash of the one before
  signatures.json  What each person signed, and with which factors
  signatures/      The drawn signatures
  SHA256SUMS       The hash of each file above, and of this one
  SHA256SUMS.sig   The server's seal on that list
  seal.pem         The certificate of that seal

WHAT IT PROVES

Nothing here has changed since the server sealed it. By that server's record,
whoever signed had control of the e-mail address or phone number invited, and
confirmed this exact text and these parties.

WHAT IT DOES NOT PROVE

Who a person is: names and ages are declared, and a device's unlock is reported
by the device. Times are the server's own. Anyone can make a certificate, so
compare the fingerprint with the one on a signing receipt or on the server.

HOW TO CHECK IT

Open ${url} and choose "Check my copy".

Without the server, unpack the zip and run, in its folder:

${COMMANDS}

Handfast's own checker also tests the history, the parties and each passkey:

  npm run verify -- FILE.zip --fingerprint FINGERPRINT

${glossary.en.disclaimer}
`,
  ({ status, versionNumber, sha256, url, fingerprint }) => `DOSSIER DE PREUVES HANDFAST (format 1)

Voici le dossier d’un accord. Conservez le fichier zip tel quel : il se vérifie
même si le serveur qui l’a créé n’existe plus.

  Statut : ${status}
  Empreinte de la version ${versionNumber} : ${sha256}
  Empreinte du sceau : ${fingerprint}

CONTENU

  agreement.pdf    Le texte, les signatures et un certificat. À lire en premier.
  agreement.json   Le statut, les parties et le sceau de l’historique
  versions.json    L’empreinte de chaque version, et son texte si elle a été envoyée
  events.json      L’historique ; chaque événement porte l’empreinte du précédent
  signatures.json  Ce que chaque personne a signé, et avec quels facteurs
  signatures/      Les signatures manuscrites
  SHA256SUMS       L’empreinte de chaque fichier ci-dessus, et de celui-ci
  SHA256SUMS.sig   Le sceau du serveur sur cette liste
  seal.pem         Le certificat de ce sceau

CE QU’IL PROUVE

Rien n’a changé depuis que le serveur l’a scellé. D’après ce serveur, chaque
personne qui a signé contrôlait l’adresse e-mail ou le numéro invité, et a
confirmé ce texte exact et ces parties.

CE QU’IL NE PROUVE PAS

L’identité : les noms et les âges sont déclarés, et le déverrouillage est signalé
par l’appareil. Les heures sont celles du serveur. N’importe qui peut créer un
certificat : comparez son empreinte à celle d’un reçu de signature ou du serveur.

COMMENT LE VÉRIFIER

Ouvrez ${url} et choisissez « Vérifier ma copie ».

Sans le serveur, décompressez le zip et lancez, dans son dossier :

${COMMANDS}

Le vérificateur de Handfast contrôle aussi l’historique, les parties et chaque
clé d’accès :

  npm run verify -- FICHIER.zip --fingerprint EMPREINTE

${glossary.fr.disclaimer}
`,
);
