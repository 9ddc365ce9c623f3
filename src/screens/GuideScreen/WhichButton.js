import { Fragment } from 'react';
import { Caption, Column, Panel, PlayBadge, Row, Strong } from '../../components';
import { strings } from '../../strings';
import { themedStyles } from '../../theme';
import { describeEffect, Subheading } from './parts';
import { page } from './prose/page';
import { situationGroups } from './prose/situations';

function Situation({ id, what, taps, control, why }) {
  const styles = useStyles();
  return (
    <Column testID={`situation-${id}`} style={styles.situation}>
      <Strong>{what}</Strong>
      <Row wrap>
        {taps.length === 0 && (
          <Strong style={styles.noPlay}>{control ? strings.live[control] : page.noTap}</Strong>
        )}
        {taps.map((type, index) => (
          <Fragment key={type}>
            {index > 0 && <Caption>{page.then}</Caption>}
            <PlayBadge labelled type={type} />
          </Fragment>
        ))}
      </Row>
      {why && <Caption style={styles.why}>{why}</Caption>}
      <Caption testID="effect">{describeEffect(taps)}</Caption>
    </Column>
  );
}

export function WhichButton() {
  return situationGroups.map(({ title, cases }) => (
    <Panel key={title}>
      <Subheading>{title}</Subheading>
      {cases.map((situation) => (
        <Situation key={situation.id} {...situation} />
      ))}
    </Panel>
  ));
}

const useStyles = themedStyles((colors) => ({
  situation: { gap: 4, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.divider },
  noPlay: {
    fontSize: 15,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  why: { color: colors.text },
}));
