import { memo, useState } from 'react';
import { ActionButton, Column, Grow, Heading, Row } from '../../components';
import { FoldingCard } from './Card';
import { cards, parts } from './prose/contents';
import { page } from './prose/page';

/** Every card, folded down to its title until it is tapped. Typing a search does not redraw it. */
export const Contents = memo(function Contents({ params }) {
  const [openIds, setOpenIds] = useState([]);
  const isAllOpen = openIds.length === cards.length;
  const toggle = (id) =>
    setOpenIds(openIds.includes(id) ? openIds.filter((other) => other !== id) : [...openIds, id]);
  return parts.map((part, index) => (
    <Column key={part.id} testID={`guide-${part.id}`}>
      <Row>
        <Grow>
          <Heading>{part.title}</Heading>
        </Grow>
        {index === 0 && (
          <ActionButton
            mode="text"
            label={isAllOpen ? page.closeAll : page.openAll}
            onPress={() => setOpenIds(isAllOpen ? [] : cards.map(({ id }) => id))}
          />
        )}
      </Row>
      {part.cards.map((card) => (
        <FoldingCard
          key={card.id}
          {...{ card, params }}
          isOpen={openIds.includes(card.id)}
          onToggle={() => toggle(card.id)}
        />
      ))}
    </Column>
  ));
});
