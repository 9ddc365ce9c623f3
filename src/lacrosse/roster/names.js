// Characters that take no room: zero-width spaces and joiners, direction marks, fillers.
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

export const looksBlank = (text) => text.replace(UNSEEN, '') === '';

/** What two typed names share when a person would call them the same. */
export const nameKey = (text) =>
  text
    .normalize()
    .toLowerCase()
    .replace(UNSEEN, '')
    .replace(/[‘’‚ʼ`´′]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[‐‑‒–—−]/g, '-');

const END_LENGTH = 11;

const LONG_NAME = 20;

/** A name as `[start, end]`. The end is its last short words, or else a long name's last letters. */
export function splitName(name) {
  const space = name.indexOf(' ', name.length - END_LENGTH - 1);
  if (space > 0) return [name.slice(0, space), name.slice(space)];
  const letters = [...name];
  const at = letters.length > LONG_NAME ? letters.length - END_LENGTH : letters.length;
  return [letters.slice(0, at).join(''), letters.slice(at).join('')];
}
