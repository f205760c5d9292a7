import {createRoot} from 'react-dom/client';
import App from '../../src/App';
import type {Api} from '../../src/network/api';
import type {Devices} from '../../src/shared/services/devices';
import type {BackOfficeClient} from '../backOffice/endpoint';
import BackOffice from './BackOffice';
import {browserDevices} from './devices';
import './preview.css';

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
        <App api={api} devices={{...browserDevices, ...devices}} />
      </div>
      <BackOffice callBackOffice={callBackOffice} />
    </>,
  );
};
