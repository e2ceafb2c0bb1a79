import { shareAsync } from 'expo-sharing';

/** Hands a downloaded file to the system's share sheet. */
export const shareFile = ({ uri, name }, mimeType) => shareAsync(uri, { mimeType, dialogTitle: name });
