import { ActionButton, ExportBackupButton, FaultScreen } from '../components';
import { strings } from '../strings';

/** Stands in for a screen that threw. Settings may be out of reach, so it offers the backup too. */
export function CrashScreen({ resetErrorBoundary, onBack }) {
  return (
    <FaultScreen title={strings.crash.title} body={strings.crash.body}>
      <ActionButton
        mode="contained"
        label={strings.common.tryAgain}
        onPress={() => resetErrorBoundary()}
      />
      {onBack && <ActionButton label={strings.common.back} onPress={onBack} />}
      <ExportBackupButton />
    </FaultScreen>
  );
}
