import { recordNamed } from '../../lacrosse';
import { strings } from '../../strings';
import { TextField } from './TextField';

/** Warns of a name that another of `records` has. It is allowed: two players can share one. */
export function NameField({ records, id, value, ...field }) {
  const others = records.filter((record) => record.id !== id);
  const namesake = value.trim() ? recordNamed(others, value) : undefined;
  const warning =
    namesake && strings.forms.duplicate(namesake.name ?? namesake.label, namesake.archived);
  return <TextField autoCapitalize="words" {...field} value={value} warning={warning} />;
}
