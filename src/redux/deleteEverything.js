import { strings } from '../strings';
import { everythingDeleted } from './actions';
import { noteShown, problemShown } from './messagesSlice';
import { attempt, whileBusy } from './saving';

export const deleteEverything = () =>
  whileBusy(strings.settings.deleting, (dispatch, getState, { files }) =>
    dispatch(
      attempt(strings.storage.notDeleted, async (operations) => {
        files.deleteExports();
        const isErased = await operations.clear();
        dispatch(everythingDeleted());
        if (isErased) dispatch(noteShown(strings.settings.deleted));
        else dispatch(problemShown(strings.settings.notErased));
      }),
    ),
  );
