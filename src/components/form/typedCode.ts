export const CODE_LENGTH = 6;

/** The digits of a code as it was typed or pasted: in groups, full-width, or inside a sentence. */
export function typedCode(text: string, before: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const added = digits.startsWith(before) ? digits.slice(before.length) : '';
  // A whole code that is pasted replaces what was there.
  return (added.length >= CODE_LENGTH ? added : digits).slice(0, CODE_LENGTH);
}
