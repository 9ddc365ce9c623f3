import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { choosePreferences, exportBackup } from '../redux';
import { strings } from '../strings';
import { ActionButton } from './buttons';
import { useDoubleTapGuard } from './DoubleTapGuard';
import { Grow, Row } from './layout';
import { Strong } from './Typography';

function SavedQuestion({ onAnswer }) {
  return (
    <Row>
      <Grow>
        <Strong role="alert">{strings.exports.wasItSaved}</Strong>
      </Grow>
      {[false, true].map((isSaved) => (
        <ActionButton
          key={isSaved}
          mode="outlined"
          label={strings.backup.yesOrNo(isSaved)}
          onPress={() => onAnswer(isSaved)}
        />
      ))}
    </Row>
  );
}

/** A phone can't tell a canceled share from a finished one, so there it asks afterward. */
export function ExportBackupButton() {
  const dispatch = useDispatch();
  const guardDoubleTap = useDoubleTapGuard();
  const [unconfirmed, setUnconfirmed] = useState(null);
  const answer = (isSaved) => {
    setUnconfirmed(null);
    guardDoubleTap();
    if (isSaved) dispatch(choosePreferences(unconfirmed));
  };
  return (
    <>
      {unconfirmed && <SavedQuestion onAnswer={answer} />}
      <ActionButton
        icon="tray-arrow-up"
        label={strings.settings.exportBackup}
        onPress={async () => setUnconfirmed(await dispatch(exportBackup()))}
      />
    </>
  );
}
