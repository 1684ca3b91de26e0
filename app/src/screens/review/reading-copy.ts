import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { nameAndRole, partiesOf } from '@handfast/core/ceremony/standing';
import { refuse } from '@handfast/core/errors';
import { hashGroups } from '@handfast/core/evidence/show-hash';
import { showVerificationCode } from '@handfast/core/evidence/verification-code';
import { showDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { terms } from '@handfast/core/lang/terms';
import { palette } from '@handfast/core/palette';
import { toBlocks } from '@handfast/core/text/blocks';
import QRCode from 'qrcode';
import { ceremonyWords } from '@/lang/ceremony';

const { text: ink, muted, line, warning, primary } = palette.light;

const STYLE = `
@page { margin: 20mm }
body { margin: 0; color: ${ink}; font: 10pt/1.5 sans-serif; overflow-wrap: anywhere }
p { margin: 0; min-height: 0.7em }
h1, h2, h3, h4 { margin: 6pt 0 2pt; font: 600 11pt/1.3 sans-serif; break-after: avoid }
h1 { font-size: 20pt }
h2 { font-size: 13pt }
header { color: ${primary}; font-size: 13pt; font-weight: 700 }
aside { margin: 8pt 0; padding: 6pt 10pt; border: 1pt solid; border-radius: 6pt; color: ${warning} }
main { margin: 16pt 0; font: 11pt/1.6 serif; white-space: pre-wrap; tab-size: 4 }
code { font-size: 8pt }
small { display: block; margin-top: 4pt; color: ${muted} }
footer { display: flex; gap: 12pt; margin-top: 16pt; padding-top: 8pt; border-top: 1pt solid ${line}; break-inside: avoid }
svg { flex: none; width: 34mm; height: 34mm }`;

function element(tag: string, text: string): string {
  return `<${tag} dir="auto">${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${tag}>`;
}

/** A page to print and read. The QR code is drawn in the HTML itself, since iOS drops local image files. */
export async function readingCopy(
  agreement: AgreementView,
  version: VersionView,
  language: Language,
): Promise<string> {
  const { verifyUrl, verificationCode, currentVersion } = agreement;
  if (!verifyUrl || !verificationCode || !currentVersion) refuse('no_version');
  const words = { ...review[language], ...ceremonyWords[language] };
  const isCurrent = version.id === currentVersion.id;
  const parties = isCurrent ? partiesOf(agreement) : [];
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    element('title', version.title),
    `<style>${STYLE}</style></head><body><header>Handfast</header>`,
    element('aside', words.readingCopy),
    isCurrent ? '' : element('aside', words.superseded(currentVersion.number)),
    element('h1', version.title),
    element(
      'small',
      `${words.version(version.number)} · ${words.frozen(showDate(version.frozenAt, 'full', language))}`,
    ),
    '<main>',
    ...toBlocks(version.body).map(({ level, text }) => element(level ? `h${level + 1}` : 'p', text)),
    '</main>',
    parties.length ? element('h2', words.parties) : '',
    ...parties.map((party) => element('p', nameAndRole(party, language))),
    `<footer>${await QRCode.toString(verifyUrl, { type: 'svg' })}<div>`,
    element('small', signing[language].verificationCode),
    element('code', showVerificationCode(verificationCode)),
    element('small', words.hash),
    element('code', hashGroups(version.sha256).join(' ')),
    element('small', `${words.readingCopy} ${words.verifyAt} ${verifyUrl}`),
    element('small', terms[language].disclaimer),
    '</div></footer></body></html>',
  ].join('');
}
