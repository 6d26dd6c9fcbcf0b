/** Hermes stores an ASCII string in one byte a character, and any other in two. */
export function toAscii(source: string): string {
  return source.replace(
    /[\u0080-\uffff]/g,
    unit => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
