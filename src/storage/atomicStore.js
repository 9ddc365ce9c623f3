import { isLargerThan, UserError } from '../lacrosse';
import { strings } from '../strings';

const STORE_VERSION = 1;

const HEAD_KEY = 'goalie-tracker/head';
const VALUE_KEY = /^goalie-tracker\/(.+)@(\d+)$/;
const keyOf = (name, revision) => `goalie-tracker/${name}@${revision}`;

// iOS deletes a value's file before saving its replacement when it shrinks to 1,024 characters.
const padded = (text) => text.padEnd(1025);
// Android writes a value over about 2 MB without complaint, and then cannot read it.
const MAX_VALUE_BYTES = 1_900_000;
const BATCH_SIZE = 100;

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
export function createAtomicStore(keyValues) {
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
    const leftovers = stored
      .filter(({ name, key }) => keys.get(name) !== key)
      .map(({ key }) => key);
    layout = { headText, head, keys, leftovers };
  }

  const keyFor = (name) => layout.keys.get(name) ?? keyOf(name, layout.head.revision);

  async function writeHead({ floor, revision }) {
    const text = padded(JSON.stringify({ version: STORE_VERSION, floor, revision }));
    await keyValues.setItem(HEAD_KEY, text);
    layout.headText = text;
  }

  async function sweep() {
    if (layout.leftovers.length > 0) await keyValues.multiRemove(layout.leftovers);
    layout.leftovers = [];
  }

  // Leftovers go first: a new revision would adopt them, and a removal would uncover them.
  async function prepareToWrite() {
    await sweep();
    if (layout.headText === null) await writeHead(layout.head);
  }

  async function nextRevision(entries, { keepOthers }) {
    const revision = layout.head.revision + 1;
    const pairs = entries.map(([name, text]) => [keyOf(name, revision), text]);
    try {
      for (let start = 0; start < pairs.length; start += BATCH_SIZE) {
        await keyValues.multiSet(pairs.slice(start, start + BATCH_SIZE));
      }
      await writeHead({ revision, floor: keepOthers ? layout.head.floor : revision });
    } finally {
      // The stored head says which side is now the leftover. If tidying fails, the next write does it.
      await open({ rescan: true })
        .then(sweep)
        .catch(() => {});
    }
  }

  /** Call before each piece of work: another browser tab may have moved the head. */
  async function open({ rescan = false } = {}) {
    if (rescan) layout = null;
    const headText = await keyValues.getItem(HEAD_KEY);
    if (!layout || layout.headText !== headText) await scan(headText);
  }

  return {
    open,
    names: () => [...layout.keys.keys()],
    has: (name) => layout.keys.has(name),
    read: (name) => keyValues.getItem(keyFor(name)),

    async write(texts) {
      const entries = texts.map(([name, text]) => [name, padded(text)]);
      if (entries.some(([, text]) => isLargerThan(text, MAX_VALUE_BYTES))) {
        throw new UserError(strings.storage.valueTooLarge);
      }
      await prepareToWrite();
      if (entries.length > 1) return nextRevision(entries, { keepOthers: true });
      for (const [name, text] of entries) {
        await keyValues.setItem(keyFor(name), text);
        layout.keys.set(name, keyFor(name));
      }
    },

    async remove(name) {
      await sweep();
      await keyValues.multiRemove([keyFor(name)]);
      layout.keys.delete(name);
    },

    async clear() {
      await prepareToWrite();
      await nextRevision([], { keepOthers: false });
    },
  };
}
