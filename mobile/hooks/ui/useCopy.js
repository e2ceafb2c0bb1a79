import { setStringAsync } from 'expo-clipboard';
import { useToast } from '../Modal/useFeedback.js';

/** `copy(noun, text)` puts a text on the clipboard, and says so. */
export function useCopy() {
  const toast = useToast();
  return async (noun, text) => {
    if (!(await setStringAsync(text))) throw new Error('It could not be copied. Select the text and copy it by hand.');
    toast(`${noun} copied`);
  };
}
