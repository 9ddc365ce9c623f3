import { isLargerThan, UserError } from '../lacrosse';
import { strings } from '../strings';
import { withConfirmedWrites } from './confirmedWrites';
import { withTimeLimit } from './timeLimit';

const STORE_VERSION = 3;

const HEAD_KEY = 'goalie-tracker/head';
const VALUE_KEY = /^goalie-tracker\/(.+)@(\d+)$/;
const keyOf = (name, revision) => `goalie-tracker/${name}@${revision}`;

// iOS deletes a value's file before saving its replacement when it shrinks to 1,024 characters.
const padded = (text) => text.padEnd(1025);
// Android writes a value over about 2 MB without complaint, and then cannot read it.
const MAX_VALUE_BYTES = 1_900_000;
export const BATCH_SIZE = 100;

const succeeds = (work) =>
  work.then(
    () => true,
    () => false,
  );

function parseHead(text) {
  let head;
  try {
    head = JSON.parse(text);
  } catch {
    return null;
  }
  if (head?.version > STORE_VERSION) throw new UserError(strings.storage.newerVersion);
  return Number.isInteger(head?.revision) && Number.isInteger(head.floor) ? head : null;
}

/**
 * Named text values over a key-value store such as AsyncStorage, with writes that are all or
 * nothing even when the app is killed.
 *
 * Each key ends in a revision. A name's value is its key with the highest revision from the
 * head's `floor` to the head's `revision`; any other key is a leftover. One value is written in
 * place. Several are written under the next revision, and exist once the head moves to it.
 * Calls must not overlap, except reads.
 */
export function createAtomicStore(deviceKeyValues) {
  const keyValues = withConfirmedWrites(withTimeLimit(deviceKeyValues));
  let layout = null;

  async function scan(headText) {
    const stored = (await keyValues.getAllKeys())
      .map((key) => VALUE_KEY.exec(key))
      .filter(Boolean)
      .map(([key, name, revision]) => ({ key, name, revision: Number(revision) }))
      .sort((a, b) => a.revision - b.revision);
    // A lost head must not hide the data: the newest key of each name is then the one.
    const head = parseHead(headText) ?? { floor: 0, revision: stored.at(-1)?.revision ?? 0 };
    const committed = stored.filter(
      ({ revision }) => revision >= head.floor && revision <= head.revision,
    );
    const keys = new Map(committed.map(({ name, key }) => [name, key]));
    const leftovers = stored.filter(({ name, key }) => keys.get(name) !== key);
    layout = { headText, head, keys, leftovers };
  }

  /** Call before each piece of work: another browser tab may have moved the head. */
  async function open({ rescan = false } = {}) {
    if (rescan) layout = null;
    const headText = await keyValues.getItem(HEAD_KEY);
    if (!layout || layout.headText !== headText) await scan(headText);
  }

  const keyFor = (name) => layout.keys.get(name) ?? keyOf(name, layout.head.revision);

  async function writeHead({ floor, revision }) {
    const head = { version: STORE_VERSION, floor, revision };
    const headText = padded(JSON.stringify(head));
    await keyValues.replace(HEAD_KEY, layout.headText, headText);
    Object.assign(layout, { head, headText });
  }

  // After a failed write the disk may hold either head, so both revisions stay until this works.
  async function confirmHead() {
    const isCurrent = layout.head.version === STORE_VERSION;
    if (!isCurrent || keyValues.isInDoubt(HEAD_KEY)) await writeHead(layout.head);
  }

  async function sweep(isDue = () => true) {
    const due = layout.leftovers.filter(isDue);
    if (due.length === 0) return;
    await keyValues.multiRemove(due.map(({ key }) => key));
    layout.leftovers = layout.leftovers.filter((leftover) => !isDue(leftover));
  }

  async function tidy() {
    await open({ rescan: true });
    await confirmHead();
    await sweep();
  }

  /** Resolves to whether the values that it replaced are gone too. */
  async function nextRevision(entries, { keepOthers }) {
    // The new revision would adopt what a killed write left behind.
    await tidy();
    const revision = layout.head.revision + 1;
    const pairs = entries.map(({ name, text }) => [keyOf(name, revision), text]);
    try {
      for (let start = 0; start < pairs.length; start += BATCH_SIZE) {
        await keyValues.multiSet(pairs.slice(start, start + BATCH_SIZE));
      }
      await writeHead({ revision, floor: keepOthers ? layout.head.floor : revision });
    } catch (error) {
      await succeeds(tidy());
      throw error;
    }
    return succeeds(tidy());
  }

  async function writeInPlace({ name, before, text }) {
    await confirmHead();
    // Leftovers may be what fills the store.
    if (layout.leftovers.length > 0) await succeeds(sweep());
    await keyValues.replace(keyFor(name), before, text);
    layout.keys.set(name, keyFor(name));
  }

  return {
    open,
    names: () => [...layout.keys.keys()],
    has: (name) => layout.keys.has(name),
    read: (name) => keyValues.getItem(keyFor(name)),

    /** Each value is `{ name, before, text }`, where `before` is what `read` gave. */
    async write(values) {
      const entries = values.map((value) => ({ ...value, text: padded(value.text) }));
      if (entries.some(({ text }) => isLargerThan(text, MAX_VALUE_BYTES))) {
        throw new UserError(strings.storage.valueTooLarge);
      }
      if (entries.length > 1) await nextRevision(entries, { keepOthers: true });
      else if (entries.length === 1) await writeInPlace(entries[0]);
    },

    async remove(name) {
      // Its older revisions go first, or the removal would uncover one.
      await sweep((leftover) => leftover.name === name);
      await keyValues.multiRemove([keyFor(name)]);
      layout.keys.delete(name);
    },

    clear: () => nextRevision([], { keepOthers: false }),

    /** Removes what was deleted or replaced. A later revision may be another tab's work in hand. */
    finishRemovals: () => succeeds(sweep(({ revision }) => revision <= layout.head.revision)),
  };
}
