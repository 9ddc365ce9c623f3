import { Icon } from '../../components';
import { themedStyles, useColors } from '../../theme';
import { font, LiveText } from './LiveText';
import { LiveButton } from './touch/LiveButton';

/** A button that records no play: plain, with a thin edge. */
export function ControlButton({ label, icon, style, ...button }) {
  const styles = useStyles();
  const { ink } = useColors().control;
  return (
    <LiveButton
      label={label}
      {...button}
      style={[styles.control, button.disabled && styles.off, style]}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <LiveText
        numberOfLines={icon ? 1 : 3}
        style={[styles.label, button.disabled && styles.offLabel]}
      >
        {label}
      </LiveText>
    </LiveButton>
  );
}

export const controlStyles = ({ control, caption }) => ({
  control: {
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: control.edge,
    backgroundColor: control.fill,
  },
  label: font(14, control.ink, { centered: true }),
  off: { backgroundColor: 'transparent', borderStyle: 'dashed' },
  offLabel: { color: caption },
});

const useStyles = themedStyles(controlStyles);
