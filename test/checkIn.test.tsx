import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AccessibilityInfo, Linking} from 'react-native';
import {SERVICE_UNAVAILABLE} from '../dev/fake-api/responses';
import {SHARED_VIEW_MS} from '../src/features/checkIn/frameFilter';
import {VALID_RESULT_DURATION_MS} from '../src/hooks/useCheckIn';
import {CHECK_INS, listScans, openCheckIn} from './checkInSteps';
import {fakeApi} from './renderApp';
import {changeAppState} from './systemEvents';

function scanCode(device, code = 'TOKEN') {
  return act(async () => device.scanCode(code));
}

describe('scanning', () => {
  it('sends one request for 30 frames of one code', async () => {
    const device = await openCheckIn();

    await act(async () => {
      for (let frame = 0; frame < 30; frame++) {
        device.scanCode('TOKEN');
      }
    });

    expect(await screen.findByText('Welcome in')).toBeVisible();
    expect(listScans()).toHaveLength(1);
  });

  it('does not scan while the account sheet is open', async () => {
    const device = await openCheckIn();
    fireEvent.press(screen.getByRole('button', {name: 'Account'}));
    await screen.findByText('App version');

    await scanCode(device);

    expect(listScans()).toEqual([]);
  });

  it('dismisses a valid result by itself', async () => {
    const device = await openCheckIn();
    await scanCode(device);
    await screen.findByText('Welcome in');

    await act(() => jest.advanceTimersByTimeAsync(VALID_RESULT_DURATION_MS));

    expect(screen.queryByText('Welcome in')).toBeNull();
  });

  it('takes the next ticket while a valid result is showing', async () => {
    const device = await openCheckIn();
    await scanCode(device, 'FIRST');
    await screen.findByText('Welcome in');
    await act(() => jest.advanceTimersByTimeAsync(SHARED_VIEW_MS));

    await scanCode(device, 'SECOND');

    await waitFor(() =>
      expect(listScans()).toMatchObject([
        {qrToken: 'FIRST'},
        {qrToken: 'SECOND'},
      ]),
    );
  });

  it('admits only one of two tickets that are in view together', async () => {
    const device = await openCheckIn();
    // A slow machine must not make the first code count as absent.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await scanCode(device, 'FIRST');
    await screen.findByText('Welcome in');

    await scanCode(device, 'SECOND');

    expect(screen.getByText('Welcome in')).toBeVisible();
    expect(listScans()).toHaveLength(1);
  });

  it('keeps a refusal on screen and ignores the camera until it is dismissed', async () => {
    const device = await openCheckIn({result: 'refunded'});
    await scanCode(device, 'FIRST');
    await screen.findByText('Refunded');

    await act(() => jest.advanceTimersByTimeAsync(10_000));
    await scanCode(device, 'SECOND');

    expect(screen.getByText('Refunded')).toBeVisible();
    expect(listScans()).toHaveLength(1);
  });

  it('does not rescan a code that returned to view behind its result', async () => {
    const device = await openCheckIn({result: 'refunded'});
    await scanCode(device);
    await screen.findByText('Refunded');
    await act(() => jest.advanceTimersByTimeAsync(10_000));
    // A slow machine must not make the code count as absent.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await scanCode(device);

    fireEvent.press(screen.getByText('Scan next'));
    await scanCode(device);

    expect(screen.getByText('Point at a ticket’s QR code')).toBeVisible();
  });

  it('retries an unanswered scan with the same scanId', async () => {
    const device = await openCheckIn();
    fakeApi.setNextResponse(CHECK_INS, 'disconnect');
    await scanCode(device);

    fireEvent.press(await screen.findByText('Try again'));

    await screen.findByText('Welcome in');
    const [first, second] = listScans();
    expect(second).toEqual(first);
  });

  it('offers to repeat a scan that an overloaded server refused', async () => {
    const device = await openCheckIn();
    fakeApi.setNextResponse(CHECK_INS, SERVICE_UNAVAILABLE);

    await scanCode(device);

    expect(await screen.findByText('Ticket not checked')).toBeVisible();
    expect(screen.getByText('Try again')).toBeVisible();
  });

  it('stops the camera while offline', async () => {
    const device = await openCheckIn();

    await act(async () => device.setConnected(false));

    expect(screen.getByText('Check-in is paused')).toBeVisible();
    expect(device.scanCode('TOKEN')).toBe(false);
  });
});

describe('results', () => {
  it.each([
    ['valid', 'Welcome in', 'success'],
    ['already_checked_in', 'Already checked in at 09:41', 'warning'],
    ['refunded', 'Refunded', 'error'],
    ['exchanged', 'Exchanged', 'error'],
    ['wrong_event', 'Wrong event', 'error'],
    ['not_found', 'Invalid ticket', 'error'],
  ])('shows %s as "%s" with the %s haptic', async (result, text, feedback) => {
    const device = await openCheckIn({result});

    await scanCode(device);

    expect(await screen.findByText(text)).toBeVisible();
    expect(device.hapticFeedback).toEqual([feedback]);
  });

  it('announces the result and the holder', async () => {
    const device = await openCheckIn({result: 'refunded'});

    await scanCode(device);

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Refunded. Do not admit. Priya Raman. Weekend Pass',
      ),
    );
  });
});

describe('camera', () => {
  it('stops and lets the screen sleep on another tab', async () => {
    const device = await openCheckIn();
    expect(device.isKeptAwake).toBe(true);

    fireEvent.press(screen.getByText('Guests'));

    await waitFor(() => expect(device.camera?.isActive).toBe(false));
    expect(device.isKeptAwake).toBe(false);
  });

  it('stops while the app is in the background', async () => {
    const device = await openCheckIn();

    await changeAppState('background');

    await waitFor(() => expect(device.camera?.isActive).toBe(false));
  });

  it('runs again with the torch on after returning to the tab', async () => {
    const device = await openCheckIn();
    fireEvent.press(screen.getByLabelText('Torch'));
    fireEvent.press(screen.getByText('Guests'));
    await waitFor(() => expect(device.camera?.isActive).toBe(false));

    fireEvent.press(screen.getByText('Check-in'));

    await waitFor(() =>
      expect(device.camera).toMatchObject({isActive: true, isTorchOn: true}),
    );
  });

  it('asks for the permission on first use', async () => {
    const device = await openCheckIn({cameraPermission: 'not-determined'});

    await waitFor(() => expect(device.camera?.isActive).toBe(true));
  });

  it('opens Settings when the permission is denied', async () => {
    await openCheckIn({cameraPermission: 'denied'});

    fireEvent.press(screen.getByText('Open settings'));

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('reads the permission again on return from Settings', async () => {
    const device = await openCheckIn({cameraPermission: 'denied'});
    await changeAppState('background');

    device.cameraPermission = 'granted';
    await changeAppState('active');

    await waitFor(() => expect(device.camera?.isActive).toBe(true));
  });

  it('points to the search when the camera fails', async () => {
    const device = await openCheckIn();

    await act(async () => device.camera.onError(new Error('No camera.')));

    expect(screen.getByText('Camera isn’t available')).toBeVisible();
  });
});
