import { LANGUAGES } from '@handfast/core/lang/language';
import { palette, PAPER } from '@handfast/core/palette';
import { site } from '../src/lang/site';
import { sprite } from './drawings';

function variables(colours: Record<string, string>): string {
  const declarations = Object.entries(colours).map(([name, colour]) => `--${name}:${colour}`);
  return `:root{${declarations.join(';')}}`;
}

const colours = `${variables({ ...palette.light, ...PAPER })}@media(prefers-color-scheme:dark){${variables(palette.dark)}}`;

/** Styles and icons ride in the page itself, which saves a slow connection two round trips. */
export function pageHtml({ script, icon, css }: { script: string; icon: string; css: string }): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>Handfast</title>
<script type="module" src="/${script}"></script>
<link rel="icon" href="/${icon}">
<style>${colours}${css}</style>
</head>
<body>
${sprite}
<noscript>${LANGUAGES.map((language) => `<p lang="${language}">${site[language].needsScript}</p>`).join('')}</noscript>
</body>
</html>
`;
}
