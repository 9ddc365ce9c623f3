import { themedStyles } from '../../theme';

export const CARD_PADDING = 12;

/** What the rows of every card have in common. */
export const useCardStyles = themedStyles((colors) => ({
  block: {
    gap: 4,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  heading: { lineHeight: 20 },
  text: { fontSize: 15, lineHeight: 20 },
}));
