import { View } from 'react-native';
import { Body, Caption, Strong } from '../../components';
import { BenchmarkBar } from './BenchmarkBar';
import { BenchmarkTables } from './BenchmarkTables';
import { useCardStyles } from './cardStyles';
import { PlacementPicture } from './pictures/PlacementPicture';
import { PointsPicture } from './pictures/PointsPicture';
import { page } from './prose/page';

const EXTRAS = {
  benchmarkBar: BenchmarkBar,
  benchmarkTable: BenchmarkTables,
  ggsPoints: PointsPicture,
  placement: PlacementPicture,
};

/** One stat or word. It is `untitled` where it has a card to itself. `params` are the route's. */
export function Entry({ entry: { id, title, text, formula, extra, isTerm }, untitled, params }) {
  const styles = useCardStyles();
  const Extra = EXTRAS[extra];
  const heading = !untitled && (
    <Strong role="heading" aria-level={3} style={styles.heading}>
      {title}
    </Strong>
  );
  return (
    <View testID={untitled ? undefined : `guide-${id}`} style={styles.block}>
      {!isTerm && heading}
      <Body style={styles.text}>
        {isTerm && heading && <>{heading}: </>}
        {text}
      </Body>
      {formula && <Caption>{page.formula(formula)}</Caption>}
      {Extra && <Extra params={params} />}
    </View>
  );
}
