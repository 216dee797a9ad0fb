import { registerRootComponent } from 'expo';

import { createNativeServices } from '@/adapters/createNativeServices';
import { createApp } from '@/shell/createApp';

registerRootComponent(createApp(createNativeServices()));
