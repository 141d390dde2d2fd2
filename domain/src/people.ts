import type { Language, Wording } from "./language";

const ERASED: Wording = { ja: "削除済みの利用者", en: "Erased user" };
const ID_CHARACTERS_SHOWN = 6;

/** An erased person has no name left. The start of their id tells two of them apart. */
export const personName = ({ id, displayName }: { id: string; displayName: string }, language: Language): string =>
  displayName || `${ERASED[language]} ${id.slice(0, ID_CHARACTERS_SHOWN)}`;
