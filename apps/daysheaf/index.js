import { createServices, parseBackendConfiguration } from '@daysheaf/services';
import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp.js';
import { registerServiceWorker } from './src/root/registerServiceWorker';

// The bundler inlines only variables that are written out in full.
const services = createServices(
  parseBackendConfiguration({
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    authDomain: process.env.EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    authOrigin: process.env.EXPO_PUBLIC_FIREBASE_AUTH_ORIGIN,
    firestoreOrigin: process.env.EXPO_PUBLIC_FIREBASE_FIRESTORE_ORIGIN,
    functionsOrigin: process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_ORIGIN,
  }),
);

registerRootComponent(createApp(services));
registerServiceWorker(services.logger);
