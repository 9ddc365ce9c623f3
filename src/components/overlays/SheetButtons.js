import { ActionButton } from '../buttons';
import { Grow, Row } from '../layout';

/** A sheet's footer: a `quiet` button, if any, well apart from the one that confirms. Each is ActionButton's props. */
export function SheetButtons({ quiet, confirm }) {
  return (
    <Row wrap>
      {quiet && <ActionButton mode="text" {...quiet} />}
      <Grow />
      <ActionButton testID="confirm" mode="contained" {...confirm} />
    </Row>
  );
}
