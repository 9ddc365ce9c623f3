import { Body, GgsBreakdown, Panel, PlayBadge, Row, Strong } from '../../components';
import { Anchor } from './anchors';
import { describeEffect, Labelled, Points, Subheading } from './parts';
import { PointsPicture } from './pictures/PointsPicture';
import { buttons } from './prose/buttons';
import { page } from './prose/page';
import { stats } from './prose/stats';

export function ButtonEntries() {
  return Object.entries(buttons).map(([type, { means, when, not }]) => (
    <Anchor key={type} name={type} as={Panel}>
      <Row accessible role="heading" aria-level={3}>
        <PlayBadge labelled type={type} />
      </Row>
      <Body>{means}</Body>
      <Labelled label={page.tapIt}>{when}</Labelled>
      <Labelled label={page.notFor}>{not}</Labelled>
      <Strong>{describeEffect([type], { withZeros: true })}</Strong>
    </Anchor>
  ));
}

export function StatEntries() {
  return Object.entries(stats).map(([stat, { name, means, formula, example, itemised, notes }]) => (
    <Anchor key={stat} name={stat} as={Panel}>
      <Subheading>{name}</Subheading>
      <Body>{means}</Body>
      {itemised && <PointsPicture />}
      {notes && <Points points={notes} />}
      <Labelled label={page.formula}>{formula}</Labelled>
      <Labelled label={page.example}>{example}</Labelled>
      {itemised && <GgsBreakdown stats={itemised} />}
    </Anchor>
  ));
}
