import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

// What a tap draws is one Text each, where the library's Icon is four components. The grid's own
// icons load the font.

export const iconFont = (size, color) => ({
  fontFamily: 'MaterialDesignIcons',
  fontSize: size,
  color,
});

export const iconCharacter = (name) => String.fromCodePoint(glyphs[name]);
