import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, ScrollView } from 'react-native';
import { useSelector } from 'react-redux';
import { ChoiceChip, Column, MainField, pickable, Row, TextField } from '../../components';
import { nameKey } from '../../lacrosse';
import { selectOpponents } from '../../redux';
import { strings } from '../../strings';

const MAX_SUGGESTIONS = 20;

/** A typed name, with the saved opponents that match it one tap away. */
export function OpponentField({ isNewGame }) {
  const { setValue } = useFormContext();
  const [typed, chosenId] = useWatch({ name: ['opponentName', 'opponentId'] });
  const suggestions = pickable(useSelector(selectOpponents))
    .filter((team) => chosenId || nameKey(team.name).includes(nameKey(typed)))
    .slice(0, MAX_SUGGESTIONS);
  const choose = (team) => {
    setValue('opponentId', team.id);
    setValue('opponentName', team.name, { shouldDirty: true, shouldValidate: true });
    Keyboard.dismiss();
  };
  return (
    <Column>
      <MainField
        as={TextField}
        name="opponentName"
        label={strings.common.opponent}
        autoCapitalize="words"
        enterKeyHint={isNewGame ? 'go' : 'done'}
        onChange={() => setValue('opponentId', '')}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
        >
          <Row>
            {suggestions.map((team) => (
              <ChoiceChip
                key={team.id}
                label={team.name}
                isChosen={team.id === chosenId}
                onPress={() => choose(team)}
              />
            ))}
          </Row>
        </ScrollView>
      )}
    </Column>
  );
}
