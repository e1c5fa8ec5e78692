import { beforeAll, describe, expect, jest, test } from '@jest/globals';
import { launch, see, tap } from './support/app';
import { foundCafe, openDemoAs, url } from './support/people';
import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import * as Location from 'expo-location';
import { printAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Alert, Linking, Modal, Platform } from 'react-native';
import { toast } from '@/services/toast';
import { DOOR, hire } from '../../../backend/test/support/people';
import { stockOf } from '../../../backend/test/support/stock';

let owner, demoOwner;
beforeAll(async () => {
  owner = await foundCafe('device');
  demoOwner = await openDemoAs('owner');
});

describe('the time clock', () => {
  async function clockIn(permission) {
    const emil = await hire(url, owner);
    Location.hasServicesEnabledAsync.mockResolvedValue(true);
    Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.getCurrentPositionAsync.mockImplementation(async () => ({
      coords: { latitude: DOOR.lat, longitude: DOOR.lng, accuracy: 12 },
      timestamp: Date.now(),
    }));
    await launch(emil, '/clock');
    await see('Not clocked in');
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    await tap('Clock in');
    return () => emil.call('GET /timeentries/clock');
  }

  test('a punch takes one fix, and the server stores it', async () => {
    const entries = await clockIn({ granted: true });
    await see('Clocked in since 12:00');
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
    expect(await entries()).toMatchObject([{ status: 'open', inLat: DOOR.lat, inAccuracyM: 12 }]);
  });

  test('without permission there is a button to Settings, and no entry', async () => {
    const entries = await clockIn({ granted: false });
    await see('Location access is off');
    await tap('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
    expect(await entries()).toEqual([]);
  });
});

describe('the time report', () => {
  async function openReport() {
    await launch(demoOwner, '/time-report');
    await see('gross earnings');
  }

  test("the share sheet gets the server's CSV file, byte for byte", async () => {
    const write = jest.spyOn(File.prototype, 'write');
    await openReport();
    await tap('More');
    await tap('Export CSV');
    await tap('One row per employee and day');
    await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));

    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    const [written] = write.mock.calls[write.mock.contexts.findIndex((file) => file.uri === uri)];
    const query = { from: '2027-06-01', to: '2027-06-30', language: 'en' };
    expect([uri, mimeType]).toEqual([expect.stringMatching(/^file:.*\.csv$/), 'text/csv']);
    expect(Buffer.from(written).toString()).toBe(await demoOwner.call('GET /reports/time.csv', { query }));
  });

  test('the timesheets go to the print sheet', async () => {
    jest.spyOn(Alert, 'alert').mockImplementation((title, text, buttons) => buttons.at(-1).onPress());
    await openReport();
    await tap('More');
    await tap('Print');
    await waitFor(() =>
      expect(printAsync).toHaveBeenCalledWith({ html: expect.stringContaining('Mira Sander') }),
    );
  });

  test("a dialog that takes another's place waits for it on iOS, and shows the toast", async () => {
    await openReport();
    await tap(/^Period/);
    fireEvent.press(await screen.findByText('Other dates'));
    expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(Platform.OS !== 'ios');
    await see('Choose the first day', '15');

    act(() => toast.error('Not saved'));
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Not saved')).toBeTruthy();
  });
});

test('low stock shows in the tray, and a tap there opens the item', async () => {
  const stock = stockOf(await hire(url, owner, { role: 'manager', permissions: ['inventory'] }));
  const butter = await stock.add({ quantity: 5, minQuantity: 4 });
  await launch(owner, '/notifications');
  await see('Someone wants to join');

  await stock.change(butter, { quantity: 3 });
  await waitFor(() =>
    expect(notifee.displayNotification).toHaveBeenLastCalledWith(
      expect.objectContaining({ title: 'Below the minimum', body: expect.stringContaining('Butter') }),
    ),
  );
  const [notification] = notifee.displayNotification.mock.lastCall;
  await act(() => notifee.emit({ type: EventType.PRESS, detail: { notification } }));
  await screen.findByRole('heading', { name: 'Butter' });
});

test('an invite link fills in its token, also when the page is already open', async () => {
  const [first, second] = [
    await owner.call('POST /invites', { body: {} }),
    await owner.call('POST /invites', { body: {} }),
  ];
  await launch(null, `https://shifts.example.com/join?token=${first.token}`);
  await see(first.token);
  act(() => router.navigate(`/join?token=${second.token}`));
  await see(second.token);
});
