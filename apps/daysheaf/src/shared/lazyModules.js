const loaders = [];

/**
 * Declares code that loads after the first screen, or on first use if that is sooner.
 * @param {() => Promise<object>} importModule
 * @returns {{getModule: () => object | undefined, loadModule: () => Promise<object>}}
 */
export function createLazyModule(importModule) {
  let loadedModule;
  const loadModule = async () => (loadedModule ??= await importModule());
  loaders.push(loadModule);
  return { getModule: () => loadedModule, loadModule };
}

/** Loads every lazy module. One that fails is loaded again when it is used. */
export function preloadLazyModules() {
  return Promise.allSettled(loaders.map((loadModule) => loadModule()));
}
