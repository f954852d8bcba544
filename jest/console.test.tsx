import { launchAs, see } from './phone.test-kit';
import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { network } from './network.test-kit';

jest.mock('../app.json', () => ({ homebaker: { serverUrl: process.env.DEMO_URL } }));

test('pulling the operator’s console down fetches it again', async () => {
  await launchAs('operator@example.com', 'operator/cities');
  await see('Abuja');
  network.sent = [];
  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh());
  await waitFor(() =>
    expect(network.sent).toEqual(expect.arrayContaining(['GET /operator/cities', 'GET /operator/overview'])),
  );
});
