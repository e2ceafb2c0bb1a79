import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { config } from 'zod';
import { App } from './App.js';
import { keepAppOffline } from './utils/keepAppOffline.js';

// A form is checked too seldom to repay compiling its schema, and the web build's policy forbids it.
config({ jitless: true });
preventAutoHideAsync();
keepAppOffline();
registerRootComponent(App);
