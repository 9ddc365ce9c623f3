// Characters that take no room: zero-width spaces and joiners, direction marks, fillers.
const UNSEEN = /[\s\p{Default_Ignorable_Code_Point}\p{Cc}\u2800]/gu;

export const looksBlank = (text) => text.replace(UNSEEN, '') === '';

/** A key that is equal for two names that differ only in case, spacing, quotes or dashes. */
export const nameKey = (text) =>
  text
    .normalize()
    .toLowerCase()
    .replace(UNSEEN, '')
    .replace(/[‘’‚ʼ`´′]/g, "'")
    .replace(/[“”„″]/g, '"')
    .replace(/[‐‑‒–—−]/g, '-');

// The blocks of Hebrew, Arabic and the other right-to-left scripts, and the marks that turn text.
const RIGHT_TO_LEFT =
  /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}\u200F\u202B\u202E\u2067]/u;

const LEFT_TO_RIGHT_MARK = '\u200E';
const BEGIN_ISOLATE = '\u2068';
const END_ISOLATE = '\u2069';

/**
 * A name that is safe to put in a sentence. A right-to-left name would pull the figures after it
 * into its own direction and turn "3–1" into "1–3", so it is fenced in with invisible marks.
 */
export const isolated = (name) =>
  RIGHT_TO_LEFT.test(name)
    ? `${LEFT_TO_RIGHT_MARK}${BEGIN_ISOLATE}${name}${END_ISOLATE}${LEFT_TO_RIGHT_MARK}`
    : name;

const END_LENGTH = 11;

const LONG_NAME = 20;

/**
 * A name as `[start, end]`. The end is its last short words, or else a long name's last letters.
 * A right-to-left name stays whole, since its two parts would be laid out in the wrong order.
 */
export function splitName(name) {
  if (RIGHT_TO_LEFT.test(name)) return [name, ''];
  const space = name.indexOf(' ', name.length - END_LENGTH - 1);
  if (space > 0) return [name.slice(0, space), name.slice(space)];
  const letters = [...name];
  const at = letters.length > LONG_NAME ? letters.length - END_LENGTH : letters.length;
  return [letters.slice(0, at).join(''), letters.slice(at).join('')];
}
