import { TouchableRipple } from 'react-native-paper';
import { themedStyles, useColors } from '../theme';
import { Icon } from './Icon';
import { Grow, Row } from './layout';
import { Body, Caption, Strong } from './Typography';

/** A Sheet's `contentStyle` for SheetRows, which their own rules set apart. */
export const SHEET_ROWS = { gap: 0, paddingBottom: 4 };

/**
 * One choice in a sheet. `note` says what it would do, `value` is what it stands at now, and `action`
 * asks for something that it lacks. Only a row that `leadsOn` to another question has an arrow.
 */
export function SheetRow({ icon, label, note, value, action, leadsOn, danger, ...button }) {
  const styles = useStyles();
  const colors = useColors();
  const Label = danger ? Strong : Body;
  return (
    <TouchableRipple
      role="button"
      aria-label={[label, note, value, action].filter(Boolean).join(', ')}
      {...button}
    >
      <Row style={styles.row}>
        <Icon name={icon} size={22} color={danger ? colors.error : colors.caption} />
        <Grow>
          <Label numberOfLines={2} style={danger && styles.danger}>
            {label}
          </Label>
          {note ? <Caption>{note}</Caption> : null}
        </Grow>
        {value ? (
          <Caption style={styles.value}>
            {action ? `${value} · ` : value}
            {action ? <Strong style={styles.action}>{action}</Strong> : null}
          </Caption>
        ) : null}
        {leadsOn && <Icon name="chevron-right" size={22} color={colors.caption} />}
      </Row>
    </TouchableRipple>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 52,
    paddingVertical: 6,
    gap: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  danger: { color: colors.error },
  value: { maxWidth: '55%', fontSize: 15, textAlign: 'right' },
  action: { fontSize: 15, color: colors.link },
}));
