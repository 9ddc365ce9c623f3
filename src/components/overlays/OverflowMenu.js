import { useState } from 'react';
import { View } from 'react-native';
import { Menu } from 'react-native-paper';
import { themedStyles } from '../../theme';
import { IconAction } from '../buttons';
import { useDoubleTapGuard } from '../DoubleTapGuard';

// Paper's menu sticks if it is opened while it is still animating shut, which it also does on mount.
const AT_ONCE = { animation: { scale: 0 } };

/** Three dots that open a menu of `options`, each `{ icon, label, onPress }`. */
export function OverflowMenu({ label, options, iconColor }) {
  const styles = useStyles();
  const guardDoubleTap = useDoubleTapGuard();
  const [isOpen, setOpen] = useState(false);
  const show = (isShown) => {
    setOpen(isShown);
    guardDoubleTap();
  };
  return (
    <View>
      <IconAction
        icon="dots-vertical"
        iconColor={iconColor}
        label={label}
        onPress={() => show(true)}
      />
      {/* The button is not the anchor, because a closed menu focuses its anchor as it mounts. */}
      <Menu
        visible={isOpen}
        theme={AT_ONCE}
        contentStyle={styles.menu}
        anchor={<View style={styles.anchor} />}
        onDismiss={() => show(false)}
      >
        <View role="menu">
          {options.map((option) => (
            <Menu.Item
              key={option.label}
              title={option.label}
              accessibilityLabel={option.label}
              leadingIcon={option.icon}
              onPress={() => {
                show(false);
                option.onPress();
              }}
            />
          ))}
        </View>
      </Menu>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Paper waits until its anchor has a size.
  anchor: { height: 1 },
  menu: { borderWidth: 1, borderColor: colors.fieldBorder },
}));
