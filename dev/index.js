import '@expo/metro-runtime';

import PreviewRoot from '@/dev/preview/PreviewRoot';
import { registerRootComponent } from 'expo';

registerRootComponent(PreviewRoot);
