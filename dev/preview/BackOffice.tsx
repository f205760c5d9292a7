import {
  QueryClient,
  QueryClientProvider,
  useMutationState,
} from '@tanstack/react-query';
import type {BackOfficeClient} from '../backOffice/endpoint';
import {
  ClockPanel,
  ConnectionPanel,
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

// The app and the back office share React Query's online state, which must not pause the panels.
const queryClient = new QueryClient({
  defaultOptions: {
    queries: {retry: false, networkMode: 'always'},
    mutations: {networkMode: 'always'},
  },
});

const LastFailure = () => (
  <p role="alert">
    {useMutationState({select: ({state}) => state.error?.message}).at(-1)}
  </p>
);

const BackOffice = ({callBackOffice}: {callBackOffice: BackOfficeClient}) => (
  <BackOfficeContext value={callBackOffice}>
    <QueryClientProvider client={queryClient}>
      <aside lang="en" className="back-office">
        <h1>Back office</h1>
        <p>
          Stand-ins for the phone and for every outside system. To start, sign
          in with a sample login and copy its code from the inbox.
        </p>
        <LastFailure />
        <div className="panels">
          <div>
            <LoginsPanel />
            <InboxPanel />
            <NotificationsPanel />
            <ConnectionPanel />
            <BusesPanel />
          </div>
          <div>
            <ClockPanel />
            <FaultsPanel />
            <BillsPanel />
          </div>
          <div>
            <AccountPanel />
            <PortalPanel />
            <HospitalsPanel />
            <RecordsPanel />
          </div>
        </div>
      </aside>
    </QueryClientProvider>
  </BackOfficeContext>
);

export default BackOffice;
