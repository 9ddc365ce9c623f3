import { useSelector } from 'react-redux';
import { Caption, ExportBackupButton, Panel } from '../../components';
import { selectGamesNotBackedUp } from '../../redux';
import { strings } from '../../strings';

const GAMES_BEFORE_REMINDER = 5;

export function BackupReminder() {
  const gameCount = useSelector(selectGamesNotBackedUp).length;
  if (gameCount < GAMES_BEFORE_REMINDER) return null;
  return (
    <Panel testID="backup-reminder">
      <Caption>{strings.home.backupReminder(gameCount)}</Caption>
      <ExportBackupButton />
    </Panel>
  );
}
