/** Every offset at which `signature`, one byte a character, starts. */
export function* occurrences(bytes: Buffer, signature: string) {
  const needle = Buffer.from(signature, "latin1");
  for (let at = bytes.indexOf(needle); at >= 0; at = bytes.indexOf(needle, at + 1)) yield at;
}
