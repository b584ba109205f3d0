import range from 'lodash/range';
import { create as createQrCode } from 'qrcode';

/** Returns SVG path data with a unit square for each dark module, and the modules per side. */
export function createQrCodePath(text: string): { path: string; moduleCount: number } {
  const { modules } = createQrCode(text);
  const indexes = range(modules.size);
  const squares = indexes.flatMap((row) =>
    indexes
      .filter((column) => modules.get(row, column))
      .map((column) => `M${column} ${row}h1v1h-1z`),
  );
  return { path: squares.join(''), moduleCount: modules.size };
}
