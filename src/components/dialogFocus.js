// On a phone, Paper's modal holds the screen reader's focus and answers the back button by itself.

export const useFocusReturn = () => ({});

export const useDialogFocus = () => ({});
