import { LOGO, renderLogoSvg } from '@handfast/core/logo';
import * as ionicons from 'ionicons/icons';
import { ICON_NAMES } from '../src/ui/icon-names';

export const logoSvg = renderLogoSvg(LOGO.size);

function symbol(name: string, side: number, svg: string): string {
  return `<symbol id="icon-${name}" viewBox="0 0 ${side} ${side}">${svg.replace(/^.*?<svg[^>]*>|<\/svg>$/g, '')}</symbol>`;
}

const icons = ICON_NAMES.map((name) => {
  const exported = name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  return symbol(name, 512, ionicons[exported as keyof typeof ionicons]);
});

export const sprite = `<svg hidden>${symbol('mark', LOGO.size, logoSvg)}${icons.join('')}</svg>`;
