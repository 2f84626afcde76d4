import Constants from 'expo-constants';

/** Returns a new instance of a module that reads `expoConfig.extra` when it loads. */
export function loadWithExtra(extra, loadModule) {
  const replacedExtra = jest.replaceProperty(Constants.expoConfig, 'extra', extra);
  let loadedModule;
  jest.isolateModules(() => {
    loadedModule = loadModule();
  });
  replacedExtra.restore();
  return loadedModule;
}
