// Counts renders as React's profiler does. Import this before React.

const PERFORMED_WORK = 1;
let tally = { commits: 0, components: 0 };

function renderedIn(fiber) {
  const before = fiber.alternate;
  const isComponent = typeof fiber.type === 'function' || Boolean(fiber.type?.render);
  let count = Number(isComponent && (!before || (fiber.flags & PERFORMED_WORK) !== 0));
  if (fiber.child === before?.child) return count;
  for (let child = fiber.child; child; child = child.sibling) count += renderedIn(child);
  return count;
}

global.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  inject: () => 1,
  onCommitFiberUnmount() {},
  onCommitFiberRoot(id, root) {
    tally.commits += 1;
    tally.components += renderedIn(root.current);
  },
};

/** `{ commits, components }` for `work`. */
export async function rendersDuring(work) {
  tally = { commits: 0, components: 0 };
  await work();
  return tally;
}
