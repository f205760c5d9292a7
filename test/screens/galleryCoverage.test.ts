import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {SCREENS} from '../../src/routes';
import {ROUTE_SCREENSHOTS} from '../gallery/routeScreenshots';

const GALLERY_DIRECTORY = path.join(__dirname, '../gallery');

test('every registered route has a gallery screenshot', () => {
  expect(Object.keys(ROUTE_SCREENSHOTS).sort()).toEqual(
    SCREENS.map(({name}) => name).sort(),
  );
});

test('a gallery spec captures each route’s screenshot', () => {
  const specSource = readdirSync(GALLERY_DIRECTORY)
    .filter(fileName => fileName.endsWith('.spec.ts'))
    .map(fileName => readFileSync(path.join(GALLERY_DIRECTORY, fileName)))
    .join('\n');

  const missingNames = Object.values(ROUTE_SCREENSHOTS).filter(
    name => !specSource.includes(`captureScreen('${name}')`),
  );

  expect(missingNames).toEqual([]);
});
