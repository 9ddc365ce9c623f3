const HOLD_MS = 1000;

/**
 * Gives a wrapper for the calls that open a share sheet or file picker. A second one throws on
 * Android, so a call made while another is opening is dropped, and resolves to null.
 *
 * The hold ends by itself, because on iOS a canceled share may never answer. By then the sheet
 * covers the app, and no tap can reach a button.
 */
export function oneAtATime() {
  let holder = null;
  return (open) =>
    async (...args) => {
      if (holder) return null;
      const release = () => {
        if (holder === release) holder = null;
      };
      holder = release;
      const timer = setTimeout(release, HOLD_MS);
      try {
        return await open(...args);
      } finally {
        clearTimeout(timer);
        release();
      }
    };
}
