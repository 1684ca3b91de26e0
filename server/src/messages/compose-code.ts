import type { CodePurpose } from '@handfast/core/accounts/codes';
import type { Language } from '@handfast/core/lang/language';
import type { MessageContent } from './message-content';
import { buildPrivacyLink, wording } from './wording';

export function composeCodeMessage(
  publicUrl: string,
  purpose: CodePurpose,
  code: string,
  language: Language,
): MessageContent {
  const { advice, notYou, [purpose]: words } = wording[language].code;
  return {
    language,
    subject: words.line(code),
    heading: words.heading,
    paragraphs: [advice],
    code,
    facts: [],
    footnotes: [notYou],
    privacy: buildPrivacyLink(publicUrl, language),
    attachments: [],
    // The last line binds the code to our domain, so that a phone offers to fill it in there and nowhere else.
    smsText: `${words.line(code)}. ${advice}\n\n@${new URL(publicUrl).hostname} #${code}`,
  };
}
