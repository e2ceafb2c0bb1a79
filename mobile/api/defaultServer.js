import Constants from 'expo-constants';

// In development the server runs on the machine that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');

export const DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? (bundlerHost ? `http://${bundlerHost}:4180` : '');
