import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { createDeviceServices } from '@/device/createDeviceServices';

const services = createDeviceServices();

function PhoneApp(): ReactElement {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
}

registerRootComponent(PhoneApp);
