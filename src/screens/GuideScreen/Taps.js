import { Fragment } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Strong } from '../../components';
import { EVENT_TYPES } from '../../lacrosse';
import { themedStyles, useColors } from '../../theme';
import { playsOf } from './prose/contents';
import { page } from './prose/page';

// Room for "Goal Against" on one line, so that every label breaks as it does in Live Game.
const WIDTH = 126;

/** A small likeness of a button. One with no `tone` records no play. */
function ButtonLikeness({ label, icon, tone }) {
  const styles = useStyles();
  const colors = useColors();
  const { fill, ink, edge } = colors.plays[tone] ?? colors.control;
  return (
    <View style={[styles.button, { backgroundColor: fill, borderColor: edge }]}>
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Strong style={[styles.label, { color: ink }]}>{label}</Strong>
    </View>
  );
}

/** What to tap in one case. "No tap" is plain words, because there is no such button to look for. */
export function Taps({ of: situation }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { taps, oneOf, control } = situation;
  if (!taps && !oneOf && !control) return null;
  return (
    <View style={{ width: WIDTH * fontScale, maxWidth: '100%' }}>
      {control && <ButtonLikeness label={control} />}
      {taps?.length === 0 && <Strong style={styles.noTap}>{page.noTap}</Strong>}
      {playsOf(situation).map((type, index) => (
        <Fragment key={index}>
          {index > 0 && <Strong style={styles.between}>{taps ? page.then : page.or}</Strong>}
          <ButtonLikeness {...EVENT_TYPES[type]} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
  },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 17, textAlign: 'center' },
  between: { fontSize: 13, lineHeight: 15, textAlign: 'center' },
  noTap: { fontSize: 15, textAlign: 'center', color: colors.caption },
}));
