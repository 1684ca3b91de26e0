import { printAsync } from 'expo-print';

/** In points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const MARGINS = { top: 56, bottom: 56, left: 56, right: 56 };

export async function print(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: MARGINS });
  } catch (error) {
    // iOS reports a print dialog that was simply closed as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
