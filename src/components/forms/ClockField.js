import { strings } from '../../strings';
import { Column, Grow, Row } from '../layout';
import { Caption } from '../Typography';
import { FieldNote } from './FieldNote';
import { TextField } from './TextField';

/** `{ minutes, seconds }` as typed. It is two inputs because a number pad has no colon. */
export function ClockField({ label, value, onChange, error, hint }) {
  return (
    <Column role="group" aria-label={label}>
      <Caption>{label}</Caption>
      <Row>
        {['minutes', 'seconds'].map((part) => (
          <Grow key={part}>
            {/* Uncontrolled: a value passed through Paper's portal arrives late and moves the cursor. */}
            <TextField
              label={strings.forms[part]}
              defaultValue={value[part]}
              inputMode="numeric"
              onChange={(typed) => onChange({ ...value, [part]: typed })}
            />
          </Grow>
        ))}
      </Row>
      <FieldNote error={error} hint={hint} />
    </Column>
  );
}
