import { catalogue } from './language';
import type { Notice } from './notices-shape';

export const termsOfUse = catalogue<Notice>(
  {
    title: 'Terms of use',
    sections: ({ name, contact }) => [
      {
        heading: 'Who runs this service',
        text: `This Handfast service is run by ${name}, whom you can reach at ${contact}. By using it you accept these terms.`,
      },
      {
        heading: 'Who may use it',
        text: 'You must be 18 or over, a natural person, and acting in your own name. Give your true name, use only addresses and numbers that are yours, and keep your links and codes to yourself.',
      },
      {
        heading: 'What it is for',
        text: 'Ordinary private agreements. Handfast is not a notary or a certification authority, and does not replace public deeds, registries, probate or any other formality that the law requires. It gives no legal advice. The effect of an agreement depends on its content and on the law that applies to it.',
      },
      {
        heading: 'What it records',
        text: 'Which version each person signed, when, and which checks they passed. That shows control of an e-mail address or a phone number, not identity. Names and ages are declared by each person, and a device unlock is reported by the device.',
      },
      {
        heading: 'Your agreements',
        text: 'You answer for what you write and whom you invite. Invite only people who expect to hear from you, and use the service for nothing unlawful or misleading. The operator is not a party to your agreements.',
      },
      {
        heading: 'Completed agreements',
        text: 'A completed agreement belongs to all its parties. No one of them can change it or take it from the others, even by deleting their account.',
      },
      {
        heading: 'Keep your copy',
        text: 'The service may be interrupted or may end. Keep the PDF and the evidence package: they can be checked without this server.',
      },
    ],
  },
  {
    title: 'Conditions d’utilisation',
    sections: ({ name, contact }) => [
      {
        heading: 'Qui exploite ce service',
        text: `Ce service Handfast est exploité par ${name}, que vous pouvez joindre à ${contact}. En l’utilisant, vous acceptez ces conditions.`,
      },
      {
        heading: 'Qui peut l’utiliser',
        text: 'Vous devez avoir 18 ans ou plus, être une personne physique et agir en votre nom propre. Donnez votre vrai nom, n’utilisez que vos propres adresses et numéros, et gardez pour vous vos liens et vos codes.',
      },
      {
        heading: 'À quoi il sert',
        text: 'Aux accords privés ordinaires. Handfast n’est ni un notaire ni une autorité de certification, et ne remplace ni acte authentique, ni registre, ni succession, ni aucune autre formalité exigée par la loi. Il ne donne aucun conseil juridique. L’effet d’un accord dépend de son contenu et du droit qui s’y applique.',
      },
      {
        heading: 'Ce qu’il enregistre',
        text: 'La version que chacun a signée, le moment, et les contrôles réussis. Cela établit l’accès à une adresse e-mail ou à un numéro de téléphone, pas l’identité. Le nom et l’âge sont déclarés par chacun, et le déverrouillage est rapporté par l’appareil.',
      },
      {
        heading: 'Vos accords',
        text: 'Vous répondez de ce que vous écrivez et des personnes que vous invitez. N’invitez que des personnes qui s’y attendent, et n’utilisez le service pour rien d’illicite ou de trompeur. L’exploitant n’est pas partie à vos accords.',
      },
      {
        heading: 'Accords conclus',
        text: 'Un accord conclu appartient à toutes ses parties. Aucune ne peut le modifier ni le retirer aux autres, même en supprimant son compte.',
      },
      {
        heading: 'Gardez votre exemplaire',
        text: 'Le service peut être interrompu ou prendre fin. Conservez le PDF et le dossier de preuves : ils se vérifient sans ce serveur.',
      },
    ],
  },
);
