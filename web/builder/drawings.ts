import { MARK } from '@handfast/core/palette';
import * as ionicons from 'ionicons/icons';
import { ICON_NAMES } from '../src/ui/icon-names';

const { size, cornerRadius, ground, posts, stroke } = MARK;

const markLines = [posts, stroke].map(
  ({ path, color, width }) =>
    `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`,
);

export const markSvg =
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">` +
  `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${ground}"/>${markLines.join('')}</svg>`;

function symbol(name: string, side: number, svg: string): string {
  return `<symbol id="icon-${name}" viewBox="0 0 ${side} ${side}">${svg.replace(/^.*?<svg[^>]*>|<\/svg>$/g, '')}</symbol>`;
}

const icons = ICON_NAMES.map((name) => {
  const exported = name.replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  return symbol(name, 512, ionicons[exported as keyof typeof ionicons]);
});

export const sprite = `<svg hidden>${symbol('mark', size, markSvg)}${icons.join('')}</svg>`;
