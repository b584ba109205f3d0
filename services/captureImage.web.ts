/** Three image pixels for each CSS pixel keep a printed QR code sharp. */
const IMAGE_SCALE = 3;

/** Renders `element` to a base64-encoded PNG. react-native-view-shot throws in a browser. */
export async function captureImage(element: HTMLElement): Promise<string> {
  const { default: renderToCanvas } = await import('html2canvas');
  const canvas = await renderToCanvas(element, { scale: IMAGE_SCALE, logging: false });
  return canvas.toDataURL('image/png').replace(/^data:.*?,/, '');
}
