import {QueryClient, QueryClientProvider, useMutationState} from '@tanstack/react-query';
import {useWindowDimensions} from 'react-native';
import type {Office} from '../office/call';
import {ClockPanel, FaultsPanel, InboxPanel, LoginsPanel} from './controlPanels';
import {OfficeContext} from './officeHooks';

const queries = new QueryClient({defaultOptions: {queries: {retry: false}}});

const LastFailure = () => (
  <p role="alert">{useMutationState({select: ({state}) => state.error?.message}).at(-1)}</p>
);

const BackOffice = ({office}: {office: Office}) =>
  useWindowDimensions().width >= 800 && (
    <OfficeContext value={office}>
      <QueryClientProvider client={queries}>
        <aside lang="en" className="back-office">
          <h1>Back office</h1>
          <LastFailure />
          <div className="panels">
            <LoginsPanel />
            <InboxPanel />
            <ClockPanel />
            <FaultsPanel />
          </div>
        </aside>
      </QueryClientProvider>
    </OfficeContext>
  );

export default BackOffice;
