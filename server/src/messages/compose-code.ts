import type { CodePurpose } from '@handfast/core/accounts/codes';
import type { Language } from '@handfast/core/lang/language';
import type { Letter } from './letter';
import { privacyLink, wording } from './wording';

export function codeLetter(
  publicUrl: string,
  purpose: CodePurpose,
  code: string,
  language: Language,
): Letter {
  const { advice, notYou, [purpose]: words } = wording[language].code;
  return {
    language,
    subject: words.line(code),
    heading: words.heading,
    paragraphs: [advice],
    code,
    facts: [],
    footnotes: [notYou],
    privacy: privacyLink(publicUrl, language),
    attachments: [],
    // The last line binds the code to our domain, so that a phone offers to fill it in there and nowhere else.
    sms: `${words.line(code)}. ${advice}\n\n@${new URL(publicUrl).hostname} #${code}`,
  };
}
