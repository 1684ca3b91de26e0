import { palette } from './palette';

/** The logo on a 64-unit square: an H whose crossbar is a pen stroke. Both paths are stroked with round caps. */
export const LOGO = {
  size: 64,
  cornerRadius: 16,
  background: palette.light.primary,
  posts: { path: 'M22 16v32M42 16v32', color: '#FFFFFF', width: 6 },
  stroke: { path: 'M11 37c6-9 12-9 18-4s12-1 24-7', color: '#A9D3FB', width: 4 },
};

interface LogoOptions {
  cornerRadius?: number;
  /** An SVG paint, such as `none`. */
  background?: string;
  /** Transparent space on each side, in the logo's units. */
  margin?: number;
}

export function renderLogoSvg(sidePixels: number, options: LogoOptions = {}): string {
  const { size, posts, stroke, cornerRadius, background, margin = 0 } = { ...LOGO, ...options };
  const viewBox = [-margin, -margin, size + 2 * margin, size + 2 * margin].join(' ');
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${sidePixels}" height="${sidePixels}" viewBox="${viewBox}">`,
    `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${background}"/>`,
    ...[posts, stroke].map(
      ({ path, color, width }) =>
        `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"/>`,
    ),
    '</svg>',
  ].join('');
}
