import type { AgreementView, VersionView } from '@handfast/core/api/views';
import { nameAndRole, listParties } from '@handfast/core/review/describe-agreement';
import { refuse } from '@handfast/core/errors';
import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { formatVerificationCode } from '@handfast/core/evidence/verification-code';
import { formatDate } from '@handfast/core/lang/dates';
import type { Language } from '@handfast/core/lang/language';
import { review } from '@handfast/core/lang/review';
import { signing } from '@handfast/core/lang/signing';
import { glossary } from '@handfast/core/lang/glossary';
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

function renderElement(tag: string, text: string): string {
  return `<${tag} dir="auto">${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${tag}>`;
}

/** A page to print and read. The QR code is drawn in the HTML itself, since iOS drops local image files. */
export async function renderReadingCopyHtml(
  agreement: AgreementView,
  version: VersionView,
  language: Language,
): Promise<string> {
  const { verifyUrl, verificationCode, currentVersion } = agreement;
  if (!verifyUrl || !verificationCode || !currentVersion) refuse('no_version');
  const words = { ...review[language], ...ceremonyWords[language] };
  const isCurrent = version.id === currentVersion.id;
  const parties = isCurrent ? listParties(agreement) : [];
  return [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    renderElement('title', version.title),
    `<style>${STYLE}</style></head><body><header>Handfast</header>`,
    renderElement('aside', words.readingCopy),
    isCurrent ? '' : renderElement('aside', words.superseded(currentVersion.number)),
    renderElement('h1', version.title),
    renderElement(
      'small',
      `${words.version(version.number)} · ${words.frozen(formatDate(version.frozenAt, 'full', language))}`,
    ),
    '<main>',
    ...toBlocks(version.body).map(({ level, text }) => renderElement(level ? `h${level + 1}` : 'p', text)),
    '</main>',
    parties.length ? renderElement('h2', words.parties) : '',
    ...parties.map((party) => renderElement('p', nameAndRole(party, language))),
    `<footer>${await QRCode.toString(verifyUrl, { type: 'svg' })}<div>`,
    renderElement('small', signing[language].verificationCode),
    renderElement('code', formatVerificationCode(verificationCode)),
    renderElement('small', words.hash),
    renderElement('code', splitHashIntoGroups(version.sha256).join(' ')),
    renderElement('small', `${words.readingCopy} ${words.verifyAt} ${verifyUrl}`),
    renderElement('small', glossary[language].disclaimer),
    '</div></footer></body></html>',
  ].join('');
}
