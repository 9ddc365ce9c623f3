import { useDispatch } from 'react-redux';
import { ActionButton, FaultScreen, useOneAtATime } from '../components';
import { exportBackup } from '../redux';
import { strings } from '../strings';

/** Stands in for a screen that threw. Settings may be out of reach, so it offers the backup too. */
export function CrashScreen({ resetErrorBoundary, onBack }) {
  const dispatch = useDispatch();
  const oneAtATime = useOneAtATime();
  return (
    <FaultScreen title={strings.crash.title} body={strings.crash.body}>
      <ActionButton
        mode="contained"
        label={strings.common.tryAgain}
        onPress={() => resetErrorBoundary()}
      />
      {onBack && <ActionButton label={strings.common.back} onPress={onBack} />}
      <ActionButton
        label={strings.settings.exportBackup}
        onPress={() => oneAtATime(() => dispatch(exportBackup()))}
      />
    </FaultScreen>
  );
}
