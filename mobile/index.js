import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { config } from 'zod';
import { App } from './App.js';
import { keepAppOffline } from './utils/keepAppOffline.js';

function start() {
  // A form is checked too seldom to repay compiling its schema, and the web build's policy forbids it.
  config({ jitless: true });
  preventAutoHideAsync();
  keepAppOffline();
  registerRootComponent(App);
}

// React makes a few errors as it loads. With the bundle's top level in their stacks, a browser that has developer tools
// attached parses the whole bundle again.
if (process.env.EXPO_OS === 'web') queueMicrotask(start);
else start();
