declare module 'qrcode' {
  interface BitMatrix {
    size: number;
    /** Returns a truthy value for a dark module. */
    get(row: number, column: number): number;
  }

  export function create(text: string): { modules: BitMatrix };
}
