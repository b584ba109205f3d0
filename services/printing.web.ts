const FRAME_ID = 'print-frame';

/** Prints `html` from a hidden frame, because expo-print's web module prints the app's own page. */
export async function printHtml(html: string): Promise<void> {
  // A frame outlives its dialog, since mobile browsers render it after `print` has returned.
  document.getElementById(FRAME_ID)?.remove();

  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.title = 'Printed page';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.srcdoc = html;
  frame.addEventListener('load', () => frame.contentWindow?.print(), { once: true });
  document.body.append(frame);
}
