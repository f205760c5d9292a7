import {SAMPLE_STOPS} from '../../dev/buses/sampleCity';
import {openBusesAt} from '../support/previewLocation';
import {test} from './fixtures';

test('nearby stops, a stop, a line and search', async ({
  app,
  page,
  captureScreen,
}) => {
  const {t, language} = app;
  const name = SAMPLE_STOPS['civic-centre'].name[language];
  const direction = t('buses.arrival.to', {
    headsign: SAMPLE_STOPS['east-station'].name[language],
  });

  await openBusesAt({app, page}, 'Not asked yet');
  await app.expectText(t('buses.location.request'));
  await captureScreen('buses-permission');
  await app.tapControl(t('buses.location.request'));
  await app.tapControl(t('buses.favourites.add', {name}));
  await captureScreen('buses-nearby');
  await app.tapRow(name);
  await app.expectText(t('buses.arrival.live'));
  await captureScreen('buses-stop');
  await app.tapRow(direction);
  await app.expectText(t('buses.line.nextBusesAt', {name}));
  await captureScreen('buses-line');
  await app.getText(t('buses.line.yourStop')).scrollIntoViewIfNeeded();
  await captureScreen('buses-line-stops');
  await app.tapControl(t('common.back'));
  await app.tapControl(t('common.back'));
  await app.getField(t('buses.search.label')).fill('zhan');
  await app.getControl(t('buses.search.lines'), 'heading').waitFor();
  await captureScreen('buses-search');
  await app.getField(t('buses.search.label')).fill('zzzz');
  await app.expectText(t('buses.search.empty'));
  await captureScreen('buses-search-empty');

  await openBusesAt({app, page}, 'Denied');
  await app.expectText(direction);
  await captureScreen('buses-denied');
  await openBusesAt({app, page}, 'In town', {hasMap: false});
  await app.expectText(t('buses.stop.distance', {meters: 120}));
  await captureScreen('buses-no-map');
});

test('location and network failures', async ({
  app,
  page,
  context,
  captureScreen,
}) => {
  const {t} = app;
  await page.clock.install();

  await openBusesAt({app, page}, 'Out of town');
  await app.expectText(t('buses.nearby.empty'));
  await captureScreen('buses-outside-region');
  await openBusesAt({app, page}, 'No fix');
  await app.expectText(t('buses.location.noFix'));
  await captureScreen('buses-no-fix');
  await openBusesAt({app, page}, 'Approximate');
  await app.expectText(t('buses.stop.distance', {meters: 120}));
  await captureScreen('buses-approximate');

  await page.route('**/buses/stops?*', route => route.abort(), {times: 1});
  await openBusesAt({app, page}, 'In town');
  await app.expectText(t('common.unavailable'));
  await captureScreen('buses-error');
  await app.tapControl(t('common.retry'));
  await app.expectText(t('buses.stop.distance', {meters: 120}));
  await context.setOffline(true);
  await page.clock.fastForward('01:30');
  await app.expectText(t('buses.arrival.outdated'));
  await captureScreen('buses-offline');
});
