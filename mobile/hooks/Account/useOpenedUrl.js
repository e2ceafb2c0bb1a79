export { useLinkingURL as useOpenedUrl } from 'expo-linking';
