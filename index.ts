import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { deviceServices } from './src/services/deviceServices';

registerRootComponent(createApp(deviceServices));
