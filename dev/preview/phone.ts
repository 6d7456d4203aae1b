import type { Services } from '@/services';
import type { AppStore } from '@/store';

import type { PhoneControls } from '../stand-ins/device/controls';

/** What the page that runs the app offers to the panel around it and to the Playwright tests. */
export interface Phone {
  controls: PhoneControls;
  services: Services;
  store: AppStore;
  changeLanguage: Services['changeLanguage'];
}

declare global {
  interface Window {
    phone?: Phone;
  }
}
