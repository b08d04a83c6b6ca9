// Must be the first import: it supplies `crypto.getRandomValues`, which Hermes lacks.
import './src/platform/installCrypto';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { startApplication } from './src/lib/startApplication';
import { createAndroidServices } from './src/platform/createAndroidServices';

// This runs at module scope, because Android starts the runtime without a UI for the background
// task and for notification events, and unregisters a task that is not defined by then.
const startup = startApplication(createAndroidServices(process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID));

registerRootComponent(() => createElement(App, { startup }));
