import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { ScanList } from '../../components/tracker/ScanList';
import { ServicesContext } from '../../stores/servicesContext';
import {
  addSyncedScan,
  createSignedInPhone,
  listIds,
} from '../account/accountSupport';

jest.mock('../../hooks/useTabBarClearance', () => ({
  useTabBarClearance: () => 0,
}));

test('pulling the Tracker down fetches the scan of another phone', async () => {
  const phone = await createSignedInPhone();
  const scan = await addSyncedScan(await createSignedInPhone(phone.server));
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { gcTime: Infinity } },
  });
  render(
    <ServicesContext value={phone}>
      <QueryClientProvider client={queryClient}>
        <ScanList scans={[]} selectedIds={[]} />
      </QueryClientProvider>
    </ServicesContext>
  );

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(
    () => expect(listIds(phone.records.list())).toEqual([scan.id]),
    {
      timeout: 30_000,
    }
  );
});
