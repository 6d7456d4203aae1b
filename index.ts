import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { expoDevice } from './src/device/expo';
import { createServices } from './src/services';
import { runInBackground } from './src/services/background';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must hold the server's address when the app is bundled");

const services = createServices({ apiUrl, device: expoDevice });
runInBackground(SplashScreen.preventAutoHideAsync());
runInBackground(services.start());
registerRootComponent(() => createElement(App, { services }));
