import '@expo/metro-runtime';

import '@/dev/preview/preview.css';
import PreviewRoot from '@/dev/preview/PreviewRoot';
import { registerRootComponent } from 'expo';

registerRootComponent(PreviewRoot);
