import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

/** A decorative icon, hidden so that its character never leaks into an accessible name. */
export function Icon({ name, size = 24, color, style, testID }) {
  return <MaterialDesignIcons aria-hidden {...{ name, size, color, style, testID }} />;
}
