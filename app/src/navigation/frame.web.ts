import { palette } from '@handfast/core/palette';
import type { Preferences } from '@/contexts/preferences';

export function applySystemAppearance({ language, scheme }: Preferences): void {
  const page = document.documentElement;
  page.lang = language;
  page.style.colorScheme = scheme;
  page.style.backgroundColor = palette[scheme].background;
}

export function setWindowTitle(title: string | undefined): void {
  document.title = title ? `${title} · Handfast` : 'Handfast';
}

export function moveFocus(heading: HTMLElement | null): void {
  // A field that has just taken the focus keeps it.
  if (!heading || heading.closest('main, [aria-modal]')?.querySelector('input:focus, textarea:focus')) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}
