import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/App';
import { createBrowserServices } from './browser/browserServices';
import { applyPhoneFrame } from './browser/phoneFrame';
import { deviceServices } from '../src/services/deviceServices';

const isBrowser = Platform.OS === 'web';
if (isBrowser) applyPhoneFrame();
registerRootComponent(createApp(isBrowser ? createBrowserServices() : deviceServices));
