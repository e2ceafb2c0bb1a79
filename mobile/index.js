import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { App } from './App.js';
import { keepAppOffline } from './utils/keepAppOffline.js';

preventAutoHideAsync();
keepAppOffline();
registerRootComponent(App);
