import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/** `confirm`, `choose` and `notify`: questions that resolve with the user's answer. */
export const useDialog = () => useContext(FeedbackContext).dialog;

/** `toast(message)`: a passing note that something has worked. */
export const useToast = () => useContext(FeedbackContext).toast;
