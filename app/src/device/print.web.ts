const FRAME_ID = 'print-frame';

/** In a browser expo-print ignores its HTML and prints the app, so the page goes into a frame of its own. */
export async function print(html: string): Promise<void> {
  // Some browsers read the frame after `print` has returned, so it stays until the next one.
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}
