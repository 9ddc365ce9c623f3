import { tones } from './tones';

const { white, blue, gray, mint, red, amber } = tones;

export const lightRoles = {
  bar: blue[40],
  onBar: white,
  primary: blue[40],
  onPrimary: white,
  primaryTint: blue[90],
  onPrimaryTint: blue[30],
  ground: blue[95],
  surface: blue[99],
  ink: gray[10],
  softInk: gray[40],
  outline: gray[55],
  hairline: gray[85],
  good: mint[30],
  goodTint: mint[90],
  onGoodTint: mint[20],
  bad: red[35],
  badTint: red[92],
  onBadTint: red[25],
  cautionTint: amber[90],
  onCautionTint: amber[25],
};

export const darkRoles = {
  bar: blue[15],
  onBar: white,
  primary: blue[80],
  onPrimary: blue[5],
  primaryTint: blue[20],
  onPrimaryTint: blue[85],
  ground: blue[5],
  surface: blue[10],
  ink: gray[95],
  softInk: gray[70],
  outline: gray[55],
  hairline: gray[25],
  good: mint[75],
  goodTint: mint[15],
  onGoodTint: mint[85],
  bad: red[75],
  badTint: red[15],
  onBadTint: red[85],
  cautionTint: amber[15],
  onCautionTint: amber[80],
};
