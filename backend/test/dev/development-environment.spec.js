import { addDevelopmentDefaults } from '../../dev/development-environment';
import { parseEnvironment } from '../../src/config/environment';

const buildConfig = (variables) =>
  parseEnvironment(addDevelopmentDefaults(variables, 'laptop.test'));

describe('addDevelopmentDefaults', () => {
  it('allows the Expo web preview with no variable set', () => {
    expect(buildConfig({}).CORS_ORIGINS).toContain('http://localhost:8081');
  });

  it('builds PUBLIC_URL from the host and PORT', () => {
    expect(buildConfig({ PORT: '4100' }).PUBLIC_URL).toBe('http://laptop.test:4100');
  });

  it('keeps a variable that is set', () => {
    expect(buildConfig({ PUBLIC_URL: 'https://api.example' }).PUBLIC_URL).toBe(
      'https://api.example',
    );
  });
});
