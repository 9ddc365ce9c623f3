import { createContext, useContext, useState } from 'react';
import { Column } from '../../components';

export const AnchorsContext = createContext(null);

function createAnchors() {
  const views = new Map();
  return {
    /** A ref that files its view under `name`. 'scroller' and 'content' are the page's own. */
    refFor: (name) => (view) => void views.set(name, view),
    // Measured at the time of the jump, so text size and rotation cannot leave it stale.
    jumpTo: (name) =>
      views
        .get(name)
        ?.measureLayout(views.get('content'), (x, y) =>
          views.get('scroller').scrollTo({ y, animated: false }),
        ),
  };
}

export const useAnchors = () => useState(createAnchors)[0];

/** A place in the Guide that a link can jump to. */
export function Anchor({ name, ...props }) {
  const { refFor } = useContext(AnchorsContext);
  return <Column ref={refFor(name)} collapsable={false} testID={`guide-${name}`} {...props} />;
}
