import { Platform } from 'react-native';
import buildAppConfig from '../../app.config';
import { loadWithExtra } from './loadWithExtra';

function buildConfig(environment) {
  const replacedEnvironment = jest.replaceProperty(process, 'env', environment);
  try {
    return buildAppConfig({ config: {} });
  } finally {
    replacedEnvironment.restore();
  }
}

describe('the app configuration', () => {
  it.each([{ NODE_ENV: 'production' }, { EAS_BUILD: 'true' }])(
    'requires the API URL with %j',
    (environment) => {
      expect(() => buildConfig(environment)).toThrow('EXPO_PUBLIC_API_URL is not set');
    },
  );

  it('refuses an API URL without a scheme', () => {
    expect(() => buildConfig({ EXPO_PUBLIC_API_URL: 'api.example.com:3000' })).toThrow(
      'EXPO_PUBLIC_API_URL=api.example.com:3000 is not a URL',
    );
  });

  it('removes the trailing slash of the API URL', () => {
    const { extra } = buildConfig({ EXPO_PUBLIC_API_URL: 'https://api.example.com/' });

    expect(extra.apiUrl).toBe('https://api.example.com');
  });

  it('registers the host of the web URL for links on both platforms', () => {
    expect(buildConfig({ EXPO_PUBLIC_WEB_URL: 'https://app.example.com' })).toMatchObject({
      ios: { associatedDomains: ['applinks:app.example.com'] },
      android: { intentFilters: [{ autoVerify: true, data: [{ host: 'app.example.com' }] }] },
    });
  });

  it('replaces only the Android map with the outline when there is no maps key', () => {
    const { LocationMap } = loadWithExtra(buildConfig({}).extra, () =>
      require('../../src/platform/LocationMap'),
    );

    expect(LocationMap.name).toBe(Platform.select({ ios: 'NativeMap', android: 'OutlineMap' }));
  });
});
