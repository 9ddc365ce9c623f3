import { useDispatch, useSelector } from 'react-redux';
import { namesakesShown, selectImportedNamesakes } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { Panel } from './surfaces';
import { Caption, Strong } from './Typography';

/** After an import that brought a name the device already had, this points to Merge into…. */
export function ImportedNamesakes() {
  const dispatch = useDispatch();
  const guardDoubleTap = useDoubleTapGuard();
  const names = useSelector(selectImportedNamesakes);
  if (names.length === 0) return null;
  const dismiss = () => {
    guardDoubleTap();
    dispatch(namesakesShown([]));
  };
  return (
    <Panel testID="namesakes">
      <Strong>{strings.backup.namesakes(names)}</Strong>
      <Caption>{strings.backup.howToMerge}</Caption>
      <ActionButton mode="text" label={strings.backup.dismiss} onPress={dismiss} />
    </Panel>
  );
}
