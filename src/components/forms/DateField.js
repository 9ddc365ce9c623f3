import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { formatDay, formatDayAndTime, toDay, toJsDate, toLocalMinute } from '../../lacrosse';
import { strings } from '../../strings';
import { ActionButton, IconAction } from '../buttons';
import { Sheet } from '../overlays/Sheet';
import { FieldBox, FieldButton } from './FieldBox';

// Android has no combined picker, so it asks for the date and then the time.
function askAndroid(start, withTime, onPicked) {
  const ask = (mode, value, then) =>
    DateTimePickerAndroid.open({ mode, value, onValueChange: (event, date) => then(date) });
  ask('date', start, withTime ? (date) => ask('time', date, onPicked) : onPicked);
}

function IosWheels({ label, start, withTime, onPicked, onClose }) {
  const [date, setDate] = useState(start);
  const done = () => {
    onClose();
    onPicked(date);
  };
  return (
    <Sheet title={label} onClose={onClose}>
      <DateTimePicker
        value={date}
        mode={withTime ? 'datetime' : 'date'}
        display="spinner"
        onValueChange={(event, picked) => setDate(picked)}
        style={styles.wheels}
      />
      <ActionButton mode="contained" label={strings.common.done} onPress={done} />
    </Sheet>
  );
}

/** A local day, or with `withTime` a local minute. An `isOptional` one may be blank. */
export function DateField({ label, value, onChange, error, withTime, isOptional }) {
  const [iosStart, setIosStart] = useState(null);
  const onPicked = (date) => onChange((withTime ? toLocalMinute : toDay)(date.toISOString()));
  const open = () => {
    const start = value ? toJsDate(value) : new Date();
    if (Platform.OS === 'android') askAndroid(start, withTime, onPicked);
    else setIosStart(start);
  };
  const format = withTime ? formatDayAndTime : formatDay;

  return (
    <FieldBox label={label} error={error}>
      <FieldButton
        label={label}
        text={value ? format(value) : strings.common.any}
        icon="calendar"
        onPress={open}
      />
      {isOptional && value ? (
        <IconAction
          icon="close"
          label={strings.common.clearField(label)}
          onPress={() => onChange('')}
        />
      ) : null}
      {iosStart && (
        <IosWheels
          {...{ label, withTime, onPicked }}
          start={iosStart}
          onClose={() => setIosStart(null)}
        />
      )}
    </FieldBox>
  );
}

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });
