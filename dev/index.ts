import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { createApp } from '../src/App';
import { createBrowserServices } from './browser/browserServices';
import { applyPhoneStyles } from './browser/phoneStyles';
import { deviceServices } from '../src/services/deviceServices';

const isBrowser = Platform.OS === 'web';
if (isBrowser) applyPhoneStyles();
registerRootComponent(createApp(isBrowser ? createBrowserServices() : deviceServices));
