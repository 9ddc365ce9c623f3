import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ActionButton, CagePicker, Caption, Sheet, SheetButtons } from '../../../components';
import {
  goalieName,
  goaliesWhoCouldGoIn,
  isShot,
  periodLabel,
  periodsOf,
  periodsThatCouldBegin,
} from '../../../lacrosse';
import {
  beginPeriodBefore,
  correctPlay,
  deletePlay,
  putGoalieInBefore,
  selectNames,
} from '../../../redux';
import { strings } from '../../../strings';
import { GAP, useColors } from '../../../theme';
import { useLiveAction } from '../liveGame';
import { playTiles, Tiles } from './Tiles';

const MAX_GOALIE_COLUMNS = 4;

function PlacementSheet({ value, onPick, onClose }) {
  const clear = (
    <ActionButton mode="text" label={strings.placement.clear} onPress={() => onPick(undefined)} />
  );
  return (
    <Sheet title={strings.placement.where} footer={value && clear} onClose={onClose}>
      <CagePicker value={value} onChange={onPick} />
    </Sheet>
  );
}

/** What may have happened just before a play without being tapped. Each is fixed in one tap. */
function MissedBefore({ game, play, finishWith, onAddBefore }) {
  const names = useSelector(selectNames);
  const { hint } = useColors();
  const tile = (text, onPress) => ({
    text,
    label: strings.editor.beforeThis(text),
    colors: hint,
    onPress,
  });
  const tiles = [
    ...goaliesWhoCouldGoIn(game, play.id).map((id) =>
      tile(strings.timeline.change(goalieName(names, id)), finishWith(putGoalieInBefore, id)),
    ),
    ...periodsThatCouldBegin(game, play.id).map((period) =>
      tile(strings.editor.began(periodLabel(period, game)), finishWith(beginPeriodBefore, period)),
    ),
    tile(strings.editor.addPlay, onAddBefore),
  ];
  return (
    <View style={styles.missed}>
      <Caption>{strings.editor.before}</Caption>
      <Tiles label={strings.editor.before} tiles={tiles} />
    </View>
  );
}

export function PlayEditor({ game, play, onAddBefore, onDone, onClose }) {
  const act = useLiveAction();
  const colors = useColors();
  const names = useSelector(selectNames);
  const [edits, setEdits] = useState({});
  const [isPlacing, setPlacing] = useState(false);
  const draft = { ...play, ...edits };
  const edit = (field) => (value) => setEdits({ ...edits, [field]: value });
  const choices = (field, values, textOf) =>
    values.map((value) => ({
      text: textOf(value),
      isChosen: draft[field] === value,
      onPress: () => edit(field)(value),
    }));
  const finishWith = (thunk, argument) => () => {
    onDone();
    act(thunk, play.id, argument);
  };

  if (isPlacing) {
    const pick = (placement) => {
      edit('placement')(placement);
      setPlacing(false);
    };
    return (
      <PlacementSheet value={draft.placement} onPick={pick} onClose={() => setPlacing(false)} />
    );
  }
  const where = {
    text: [strings.placement.where, strings.placement.zones[draft.placement]].join(' ').trim(),
    colors: colors.hint,
    onPress: () => setPlacing(true),
  };
  const footer = (
    <SheetButtons
      quiet={{ danger: true, label: strings.editor.deletePlay, onPress: finishWith(deletePlay) }}
      confirm={{ label: strings.editor.apply, onPress: finishWith(correctPlay, edits) }}
    />
  );
  return (
    <Sheet title={strings.editor.title} contentStyle={styles.content} {...{ footer, onClose }}>
      <Tiles
        label={strings.editor.play}
        tiles={[...playTiles(colors, edit('type'), draft.type), ...(isShot(draft) ? [where] : [])]}
      />
      {game.goalieIds.length > 1 && (
        <Tiles
          label={strings.common.goalie}
          columns={Math.min(game.goalieIds.length, MAX_GOALIE_COLUMNS)}
          tiles={choices('goalieId', game.goalieIds, (id) => goalieName(names, id))}
        />
      )}
      <Tiles
        label={strings.editor.period}
        columns={periodsOf(game).length}
        tiles={choices('period', periodsOf(game), (period) => periodLabel(period, game))}
      />
      <MissedBefore {...{ game, play, finishWith, onAddBefore }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 2, paddingBottom: GAP, gap: 10 },
  missed: { gap: 2 },
});
