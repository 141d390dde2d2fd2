import fc from "fast-check";

fc.configureGlobal({ seed: 20270106, numRuns: 300 });

export const anyDay = fc
  .date({ min: new Date("2000-01-01"), max: new Date("2099-12-31"), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));
export const anyYen = fc.integer({ min: 1, max: 10_000_000 });
export const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + 0xfee0));
