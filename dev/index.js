import { createApp } from '@daysheaf/app';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDevelopmentServices } from './fakes/createDevelopmentServices.js';
import { createFakeStates } from './fakes/createFakeStates.js';
import { readStateOverrides } from './fakes/readStateOverrides';
import { mountPanel } from './panel/mountPanel';
import { getPorts } from './ports.js';

const ports = getPorts(Constants.expoConfig.extra.portOffset);
const fakeStates = createFakeStates({ ports, readOverrides: readStateOverrides });
const services = createDevelopmentServices({ ports, fakeStates });

registerRootComponent(createApp(services));
mountPanel({ ports, fakeStates, services });
