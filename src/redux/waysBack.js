import { FRESH_SESSION } from './liveSessionSlice';

/** A step whose toast stays, and offers the way back. Removals in a row can all be put back. */
export function reversible({ game, session }, { next, toast, isRemoval, ...offers }) {
  const { undosInARow, waysBack } = session;
  const earlier = isRemoval ? waysBack.filter((way) => way.isRemoval) : [];
  return {
    next,
    toast: { ...toast, stays: true },
    session: {
      ...FRESH_SESSION,
      undosInARow,
      waysBack: [...earlier, { game, undosInARow, isRemoval, toast }],
      ...offers,
    },
  };
}
