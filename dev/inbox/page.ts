import { palette, type Colors } from '@handfast/core/palette';
import escape from 'escape-html';
import { extractCode, extractLink, type ReceivedMessage } from './mailbox';

const MAX_MESSAGE_COUNT = 150;

const toCssVariables = (colors: Colors): string =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const STYLE = `
:root{color-scheme:light dark;${toCssVariables(palette.light)}}
@media (prefers-color-scheme:dark){:root{${toCssVariables(palette.dark)}}}
body{max-width:680px;margin:0 auto;padding:24px 16px;background:var(--background);color:var(--text);font:15px/1.45 system-ui,sans-serif;overflow-wrap:anywhere}
h1{margin:0}h2{margin:4px 0 0;font-size:16px;white-space:pre-wrap}
p{margin:0;color:var(--muted);font-size:13px}
article{margin-top:12px;padding:16px;border-radius:20px;background:var(--card)}
a,button{display:inline-block;margin:12px 8px 0 0;padding:12px 18px;border:0;border-radius:22px;background:var(--primaryTint);color:var(--primary);font:600 14px/20px system-ui,sans-serif;text-decoration:none;cursor:pointer}
.main{background:var(--primary);color:var(--onPrimary)}`;

const SCRIPT = `
const list = document.querySelector('main');
list.onclick = async ({ target }) => {
  if (!target.dataset.code) return;
  await navigator.clipboard.writeText(target.dataset.code);
  target.textContent = 'Copied ' + target.dataset.code;
};
let shown;
setInterval(async () => {
  const html = await fetch('/list').then((response) => response.text(), () => '<p>The dev server has stopped.</p>');
  if (html !== shown) list.innerHTML = shown = html;
}, 1000);`;

function renderMessage(message: ReceivedMessage, index: number): string {
  const [code, link] = [extractCode(message), extractLink(message)];
  const isSms = message.channel === 'phone';
  return [
    `<article><p>${isSms ? 'SMS' : 'E-mail'} to <b>${escape(message.to)}</b> · ${new Date(message.at).toLocaleString('en-GB')}</p>`,
    `<h2>${escape(isSms ? message.text : message.subject)}</h2>`,
    code && `<button class="main" data-code="${code}">Copy ${code}</button>`,
    link && `<a class="main" target="_blank" href="${escape(link)}">Open the link</a>`,
    message.html && `<a target="_blank" href="/messages/${index}">Show the e-mail</a>`,
    ...message.attachments.map(
      ({ name }, file) => `<a href="/messages/${index}/files/${file}">${escape(name)}</a>`,
    ),
    '</article>',
  ]
    .filter(Boolean)
    .join('');
}

export function renderMessageList(messages: ReceivedMessage[]): string {
  return (
    messages.map(renderMessage).slice(-MAX_MESSAGE_COUNT).reverse().join('') ||
    '<article><h2>Nothing yet. Ask for a sign-in code in the app.</h2></article>'
  );
}

export function renderInboxPage(messages: ReceivedMessage[]): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<title>Handfast inbox</title><link rel="icon" href="data:,"><style>${STYLE}</style>
<h1>Inbox</h1>
<p>Every e-mail and SMS that the development server sends, newest first. None leaves this computer.
To see a failed delivery, invite an address that ends in .invalid or a number that ends in 0000.</p>
<main>${renderMessageList(messages)}</main><script>${SCRIPT}</script></html>`;
}
