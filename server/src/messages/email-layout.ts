import { splitHashIntoGroups } from '@handfast/core/evidence/format-hash';
import { palette } from '@handfast/core/palette';
import escape from 'escape-html';
import type { Fact, LabelledLink, MessageContent } from './message-content';
import { LOGO_PATH } from './logo';

// Mail programs drop most of a style sheet, so the light look is inline and only the dark one is in <style>.

const { light, dark } = palette;
const SANS = "font-family:Montserrat,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const MONO = "font-family:'JetBrains Mono',Menlo,Consolas,monospace";
const CARD = `margin:20px 0;padding:18px 20px;border-radius:20px;background:${light.card}`;
const DARK = `@media (prefers-color-scheme:dark){.page{background:${dark.background}!important;color:${dark.text}!important}.card{background:${dark.card}!important}.muted{color:${dark.muted}!important}.button{background:${dark.primary}!important;color:${dark.onPrimary}!important}}`;

/** The `max-width` of a hash wraps it into two lines of four groups. */
const VALUE_STYLES = { code: MONO, hash: `${MONO};font-size:13px;max-width:300px` };

const renderMutedText = (html: string): string =>
  `<p class="muted" style="margin:8px 0 2px;font-size:13px;color:${light.muted}">${html}</p>`;

/** The gaps are margins, so that a copied hash has no spaces. */
function renderHash(hash: string): string {
  return splitHashIntoGroups(hash)
    .map((group) => `<span style="display:inline-block;margin-right:7px">${escape(group)}</span>`)
    .join('');
}

function renderFact({ label, value, format }: Fact): string {
  const valueHtml = format === 'hash' ? renderHash(value) : escape(value);
  return `${renderMutedText(escape(label))}<p style="margin:0 0 12px;font-weight:600;${format ? VALUE_STYLES[format] : ''}"><bdi>${valueHtml}</bdi></p>`;
}

function renderButton({ label, url }: LabelledLink): string {
  const style = `display:block;margin:24px 0;padding:14px 24px;border-radius:26px;background:${light.primary};color:${light.onPrimary};font-weight:600;text-align:center;text-decoration:none`;
  return `<a class="button" href="${escape(url)}" style="${style}">${escape(label)}</a>`;
}

export function emailHtml(content: MessageContent, publicUrl: string): string {
  const { code, quote, facts, action, privacy } = content;
  return [
    `<!doctype html><html lang="${content.language}"><head><meta charset="utf-8"><title>${escape(content.subject)}</title>`,
    `<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="color-scheme" content="light dark"><style>${DARK}</style></head>`,
    `<body class="page" style="margin:0;background:${light.background};color:${light.text}">`,
    `<div style="max-width:520px;margin:0 auto;padding:32px 20px;${SANS};font-size:16px;line-height:1.5;overflow-wrap:anywhere">`,
    `<p style="margin:0 0 28px;font-size:20px;font-weight:700"><img src="${publicUrl}${LOGO_PATH}" alt="" width="36" height="36" style="margin-right:10px;border-radius:9px;background:${light.primary};vertical-align:middle">Handfast</p>`,
    `<h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${escape(content.heading ?? content.subject)}</h1>`,
    ...content.paragraphs.map((text) => `<p style="margin:0 0 12px">${escape(text)}</p>`),
    code &&
      `<p class="card" style="${CARD};${MONO};font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>`,
    quote &&
      `<blockquote class="card" dir="auto" style="${CARD};font-style:italic;white-space:pre-wrap">${escape(quote)}</blockquote>`,
    facts.length > 0 &&
      `<div class="card" style="${CARD};padding-top:10px;padding-bottom:6px">${facts.map(renderFact).join('')}</div>`,
    action && renderButton(action),
    ...content.footnotes.map((text) => renderMutedText(escape(text))),
    renderMutedText(`<a href="${privacy.url}" style="color:inherit">${escape(privacy.label)}</a>`),
    '</div></body></html>',
  ]
    .filter(Boolean)
    .join('\n');
}

export function emailText(content: MessageContent): string {
  const link = ({ label, url }: LabelledLink): string => `${label}\n${url}`;
  return [
    content.heading ?? content.subject,
    ...content.paragraphs,
    content.code,
    content.quote?.replace(/^/gm, '> '),
    ...content.facts.map(({ label, value }) => `${label}\n${value}`),
    content.action && link(content.action),
    ...content.footnotes,
    link(content.privacy),
  ]
    .filter(Boolean)
    .join('\n\n');
}
