import { FRESH_SESSION } from './liveSessionSlice';

/**
 * A step whose toast stays and offers the way back, named `backLabel`. A step that removes a play
 * gives its `removedType` instead, and such steps in a row can all be put back. Any other field goes
 * into the session.
 */
export function reversible({ game, session }, { next, toast, backLabel, removedType, ...offers }) {
  const { undosInARow, waysBack } = session;
  const earlier = removedType ? waysBack.filter((way) => way.removedType) : [];
  return {
    next,
    toast: { ...toast, stays: true },
    session: {
      ...FRESH_SESSION,
      undosInARow,
      waysBack: [...earlier, { game, undosInARow, label: backLabel, removedType }],
      offersWhere: false,
      ...offers,
    },
  };
}
