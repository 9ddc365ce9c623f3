import { useDispatch } from 'react-redux';
import { ActionButton, FaultScreen } from '../components';
import { reload } from '../redux';
import { strings } from '../strings';

export function LoadFailedScreen({ cause }) {
  const dispatch = useDispatch();
  return (
    <FaultScreen
      title={strings.storage.loadFailedTitle}
      body={strings.storage.loadFailedBody(cause)}
    >
      <ActionButton
        mode="contained"
        label={strings.common.tryAgain}
        onPress={() => dispatch(reload())}
      />
    </FaultScreen>
  );
}
