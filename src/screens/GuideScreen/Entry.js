import { Fragment } from 'react';
import { Body, Caption, PlayBadge, Row, Strong } from '../../components';
import { themedStyles } from '../../theme';
import { Anchor } from './anchors';
import { BenchmarkBar } from './BenchmarkBar';
import { BenchmarkTables } from './BenchmarkTables';
import { describeEffect } from './effect';
import { PointsPicture } from './pictures/PointsPicture';
import { page } from './prose/page';

const EXTRAS = {
  benchmarkBar: BenchmarkBar,
  benchmarkTable: BenchmarkTables,
  ggsPoints: PointsPicture,
};

function Answer({ taps = [], control = page.noTap }) {
  const styles = useStyles();
  const effect = describeEffect(taps);
  return (
    <Row wrap style={styles.answer}>
      {taps.length === 0 && <Strong style={styles.noPlay}>{control}</Strong>}
      {taps.map((type, index) => (
        <Fragment key={index}>
          {index > 0 && <Caption>{page.then}</Caption>}
          <PlayBadge labeled type={type} />
        </Fragment>
      ))}
      {effect ? <Caption testID="effect">{effect}</Caption> : null}
    </Row>
  );
}

/** One situation, stat or word. `about` is whose game or trend the Guide was opened from. */
export function Entry({ entry: { id, title, taps, control, text, formula, extra }, about }) {
  const styles = useStyles();
  const Extra = EXTRAS[extra];
  return (
    <Anchor name={id} style={styles.entry}>
      <Strong role="heading" aria-level={3}>
        {title}
      </Strong>
      {(taps || control) && <Answer {...{ taps, control }} />}
      {text && <Body style={styles.text}>{text}</Body>}
      {formula && <Caption>{page.formula(formula)}</Caption>}
      {Extra && <Extra about={about} />}
    </Anchor>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { gap: 4, paddingVertical: 10, borderTopWidth: 1, borderTopColor: colors.divider },
  answer: { rowGap: 4 },
  text: { fontSize: 15, lineHeight: 21 },
  noPlay: {
    fontSize: 15,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 10,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
}));
