import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/** `confirm`, `choose` and `notify`: questions that resolve with the user's answer. */
export const useDialog = () => useContext(FeedbackContext).dialog;

/** `toast(message, {action})`: a passing note that something has worked. `action` is `{title, onPress}`, as for Undo. */
export const useToast = () => useContext(FeedbackContext).toast;
