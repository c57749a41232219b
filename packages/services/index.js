export * from './src/createServices.js';
export * from './src/parseBackendConfiguration.js';
