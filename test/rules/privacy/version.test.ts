import {version} from '../../../package.json';
import {APP_VERSION} from '../../../src/version';

test('the version on the About screen equals the version in package.json', () => {
  expect(APP_VERSION).toBe(version);
});
