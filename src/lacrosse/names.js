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

/** A name as `[start, end]`, where the end is its last short words with the space before them. */
export function splitName(name) {
  const at = name.indexOf(' ', name.length - END_LENGTH - 1);
  return at > 0 ? [name.slice(0, at), name.slice(at)] : [name, ''];
}
