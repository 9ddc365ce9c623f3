import { useDispatch } from 'react-redux';
import { exportBackup } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';

export function ExportBackupButton() {
  const dispatch = useDispatch();
  return (
    <ActionButton
      icon="tray-arrow-up"
      label={strings.settings.exportBackup}
      onPress={() => dispatch(exportBackup())}
    />
  );
}
