import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { config } from 'zod';
import { App } from './App.js';
import { webApp } from './utils/webApp.js';

// A form is checked too seldom to repay compiling its schema, and the web build's policy forbids it.
config({ jitless: true });
preventAutoHideAsync();
webApp.start();
registerRootComponent(App);
