import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { IconAction } from '../buttons';
import { useDoubleTapGuard } from '../DoubleTapGuard';

/** Three dots that open a menu of `options`, each `{ icon, label, onPress }`. */
export function OverflowMenu({ label, options }) {
  const guardDoubleTap = useDoubleTapGuard();
  const [isOpen, setOpen] = useState(false);
  const show = (isShown) => {
    setOpen(isShown);
    guardDoubleTap();
  };
  return (
    <View>
      <IconAction icon="dots-vertical" label={label} onPress={() => show(true)} />
      {/* Mounted only while open: a closed one takes the browser's focus as it mounts. */}
      {isOpen && (
        <Menu visible anchor={<View style={styles.anchor} />} onDismiss={() => show(false)}>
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({ anchor: { height: 1, marginTop: -1 } });
