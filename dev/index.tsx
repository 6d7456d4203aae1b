// The browser preview's entry. It hands the app stand-ins for the phone's hardware.
import '@expo/metro-runtime';
import './preview/preview.css';

import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createServices } from '@/services';
import { runInBackground } from '@/services/background';

import { Workbench } from './preview/Workbench';
import { previewDevice } from './stand-ins/device';
import { installAirplaneMode } from './stand-ins/device/airplaneMode';
import { phoneControls } from './stand-ins/device/controls';
import { indexedDbStorage } from './stand-ins/device/indexedDbStorage';

const MIN_WORKBENCH_WIDTH = 800;

function startPhone(): void {
  const query = new URLSearchParams(location.search);
  // Each Playwright test has a server of its own, and names it in the address.
  const apiUrl = query.get('api') ?? process.env.EXPO_PUBLIC_API_URL ?? '';
  const storage = query.get('storage') === 'indexedDb' ? indexedDbStorage : previewDevice.storage;
  installAirplaneMode(apiUrl);
  const services = createServices({ apiUrl, device: { ...previewDevice, storage } });
  window.phone = { controls: phoneControls, services, store: services.store, changeLanguage: services.changeLanguage };
  runInBackground(services.start());
  registerRootComponent(() => <App services={services} />);
}

if (window.innerWidth >= MIN_WORKBENCH_WIDTH && window.parent === window) registerRootComponent(Workbench);
else startPhone();
