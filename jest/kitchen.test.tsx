import { launch, launchAs, openTab, press, see } from './phone.test-kit';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

jest.mock('../app.json', () => ({ homebaker: { serverUrl: process.env.DEMO_URL } }));

test('a baker who left the app in her kitchen comes back to it, unless a link says otherwise', async () => {
  await launchAs('ada@example.com', 'kitchen');
  await see('Taking orders');
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('persist:homebaker')).toMatch(/isBaking\W+true/),
  );
  screen.unmount();
  launch();
  await see('Taking orders');
  screen.unmount();
  launch('reminders');
  await see('Never miss a birthday');
  await press('Back');
  await see('Taking orders');
});

test('the screens that plan her week and set her prices draw on a phone', async () => {
  await launchAs('ada@example.com', 'kitchen');
  await press('Taking orders');
  await see('Limit orders a day');
  await press('Back');
  await press(/^Bake list/);
  await see('In time order');
  await press('Back');
  await openTab('Earnings');
  await see('Paid so far');
  await openTab('Listings');
  await press('Change all prices');
  await see(/^Now ₦/);
});
