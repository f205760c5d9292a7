import {screen} from '@testing-library/react-native';
import {recordsBackOffice} from '../../../dev/records/backOffice';
import {formatMoney} from '../../../domain/money';
import {advanceTimers, renderApp, tapControl} from '../../support/renderApp';

/** Taps each control in turn and lets the requests that it starts finish. */
export const tapControls = async (...names) => {
  for (const name of names) {
    await tapControl(name);
    await advanceTimers(10);
    await advanceTimers(10);
  }
};

export const expectText = async text =>
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();

export const expectNoText = text =>
  expect(screen.queryAllByText(text).length).toBe(0);

/** Renders the app on Home with a new verified resident signed in. */
export const renderAsResident = async (options?) => {
  const app = await renderApp(options);
  const resident = await app.createResident();
  const fund = await resident.api.records.getProvidentFund({});
  await app.signInFromHome(resident.phone);
  return {
    ...app,
    resident,
    fund,
    fundBalance: formatMoney(fund.balanceFen),
    setHolderMode: (holderId, mode) =>
      app.callBackOffice(recordsBackOffice.setHolderMode, {holderId, mode}),
  };
};

/** A `renderApp` option that replaces methods of the records Api. */
export const overrideRecords = createOverrides => ({
  decorateApi: api => ({
    ...api,
    records: {...api.records, ...createOverrides(api.records)},
  }),
});
