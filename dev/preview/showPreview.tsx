import {lazy, Suspense, type PropsWithChildren} from 'react';
import {createRoot} from 'react-dom/client';
import {useWindowDimensions} from 'react-native';
import App from '../../src/App';
import type {Api} from '../../src/network/api';
import type {Devices} from '../../src/shared/services/devices';
import type {BackOfficeClient} from '../backOffice/endpoint';
import {browserDevices} from './devices';
import {withAeroplaneMode} from './devices/connection';
import './preview.css';

/** Matches the media query in preview.css. */
const MIN_BACK_OFFICE_WIDTH = 800;

const BackOffice = lazy(() => import('./BackOffice'));

const WideWindowOnly = ({children}: PropsWithChildren) =>
  useWindowDimensions().width >= MIN_BACK_OFFICE_WIDTH && (
    <Suspense>{children}</Suspense>
  );

/** The app at phone size, beside the back office. */
export const showPreview = (
  api: Api,
  callBackOffice: BackOfficeClient,
  devices?: Partial<Devices>,
) => {
  const root = document.body.appendChild(document.createElement('div'));
  root.className = 'preview';
  createRoot(root).render(
    <>
      <div className="phone">
        <App
          api={withAeroplaneMode(api)}
          devices={{...browserDevices, ...devices}}
        />
      </div>
      <WideWindowOnly>
        <BackOffice callBackOffice={callBackOffice} />
      </WideWindowOnly>
    </>,
  );
};
