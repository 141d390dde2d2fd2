/** Reads an invoice registration number as typed: any width or case, with hyphens, spaces or no T. */
export function parseRegNo(typed: string): string | null {
  const digits = /^T?(\d{13})$/i.exec(typed.normalize("NFKC").replace(/[\s\-‐−ー]/g, ""))?.[1];
  return digits ? `T${digits}` : null;
}

/** The digit that goes before these twelve. */
export function regNoCheckDigit(twelveDigits: string): number {
  const sum = [...twelveDigits].reverse().reduce((total, digit, index) => total + Number(digit) * (1 + (index % 2)), 0);
  return 9 - (sum % 9);
}

/** A failure is only worth a warning: no official source says that sole proprietors' numbers follow the rule. */
export const hasValidCheckDigit = (regNo: string): boolean =>
  /^T\d{13}$/.test(regNo) && Number(regNo[1]) === regNoCheckDigit(regNo.slice(2));
