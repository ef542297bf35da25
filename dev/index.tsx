import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewServices } from './fakes/createPreviewServices';
import { readPreviewSettings } from './fakes/previewSettings';
import {
  addFocusedInputGetter,
  keepLayoutOfCoveredScreens,
  preventScrollOnFocus,
  simulateFontScale,
} from './fakes/reactNativeWebPatches';

addFocusedInputGetter();
keepLayoutOfCoveredScreens();
preventScrollOnFocus();
simulateFontScale(readPreviewSettings().fontScale);

const services = createPreviewServices();

registerRootComponent(() => <App services={services} />);
