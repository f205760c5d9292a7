import {
  QueryClient,
  QueryClientProvider,
  useMutationState,
} from '@tanstack/react-query';
import {useWindowDimensions} from 'react-native';
import type {BackOfficeClient} from '../backOffice/endpoint';
import {
  ClockPanel,
  FaultsPanel,
  InboxPanel,
  LoginsPanel,
} from './controlPanels';
import {BackOfficeContext} from './backOfficeHooks';
import AccountPanel from '../account/AccountPanel';
import PortalPanel from '../matters/PortalPanel';
import HospitalsPanel from '../hospitals/HospitalsPanel';
import RecordsPanel from '../records/RecordsPanel';
import BillsPanel from '../bills/BillsPanel';
import BusesPanel from '../buses/BusesPanel';
import NotificationsPanel from '../notifications/NotificationsPanel';

const queries = new QueryClient({defaultOptions: {queries: {retry: false}}});

const LastFailure = () => (
  <p role="alert">
    {useMutationState({select: ({state}) => state.error?.message}).at(-1)}
  </p>
);

const BackOffice = ({callBackOffice}: {callBackOffice: BackOfficeClient}) =>
  useWindowDimensions().width >= 800 && (
    <BackOfficeContext value={callBackOffice}>
      <QueryClientProvider client={queries}>
        <aside lang="en" className="back-office">
          <h1>Back office</h1>
          <LastFailure />
          <div className="panels">
            <LoginsPanel />
            <InboxPanel />
            <ClockPanel />
            <FaultsPanel />
            <AccountPanel />
            <PortalPanel />
            <HospitalsPanel />
            <RecordsPanel />
            <BillsPanel />
            <BusesPanel />
            <NotificationsPanel />
          </div>
        </aside>
      </QueryClientProvider>
    </BackOfficeContext>
  );

export default BackOffice;
