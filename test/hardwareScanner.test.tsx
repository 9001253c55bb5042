import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {createListResponse, createResponse} from '../dev/fake-api/responses';
import {createCheckIn, ticket} from '../dev/fake-api/saleFixtures';
import {VALID_RESULT_DURATION_MS} from '../src/hooks/useCheckIn';
import {CHECK_INS, listScans, openCheckIn} from './checkInSteps';
import {fakeApi} from './renderApp';

function getScannerInput() {
  return screen.getByTestId('hardware-scanner', {includeHiddenElements: true});
}

function typeCode(text) {
  const {onSubmitEditing} = getScannerInput().props;
  return act(async () => onSubmitEditing({nativeEvent: {text}}));
}

describe('a hardware scanner', () => {
  it('replaces a refusal with the next ticket’s result', async () => {
    await openCheckIn();
    fakeApi.setNextResponse(
      CHECK_INS,
      createResponse(createCheckIn('refunded')),
    );
    await typeCode('FIRST');
    await screen.findByText('Refunded');

    await typeCode('SECOND');

    expect(await screen.findByText('Welcome in')).toBeVisible();
  });

  it('is ignored while the same code’s result is showing', async () => {
    await openCheckIn({result: 'refunded'});
    await typeCode('TOKEN');
    await screen.findByText('Refunded');

    await typeCode('TOKEN');

    expect(screen.getByText('Refunded')).toBeVisible();
  });

  it('sends a code that arrived during a request after that result is dismissed', async () => {
    await openCheckIn({result: 'refunded'});
    const {onSubmitEditing} = getScannerInput().props;
    await act(async () => {
      onSubmitEditing({nativeEvent: {text: 'FIRST'}});
      onSubmitEditing({nativeEvent: {text: 'SECOND'}});
    });
    await screen.findByText('Refunded');
    expect(listScans()).toHaveLength(1);

    fireEvent.press(screen.getByText('Scan next'));

    await waitFor(() => expect(listScans()[1]?.qrToken).toBe('SECOND'));
  });

  it('repeats the scanId when an unanswered ticket is scanned again', async () => {
    await openCheckIn();
    fakeApi.setNextResponse(CHECK_INS, 'disconnect');
    await typeCode('TOKEN');
    await screen.findByText('Ticket not checked');

    await typeCode('TOKEN');

    await screen.findByText('Welcome in');
    const [first, second] = listScans();
    expect(second).toEqual(first);
  });

  it('keeps a valid result open while it types the next code', async () => {
    await openCheckIn();
    await typeCode('FIRST');
    await screen.findByText('Welcome in');

    for (
      let elapsedMs = 0;
      elapsedMs <= VALID_RESULT_DURATION_MS;
      elapsedMs += 100
    ) {
      act(() => {
        getScannerInput().props.onChangeText('A');
      });
      act(() => jest.advanceTimersByTime(100));
    }

    expect(screen.getByText('Welcome in')).toBeVisible();
  });

  it('is refused while offline', async () => {
    const device = await openCheckIn();
    await act(async () => device.setConnected(false));

    await typeCode('TOKEN');

    expect(screen.getByText('Check-in is paused')).toBeVisible();
    expect(listScans()).toEqual([]);
  });
});

describe('Enter in the search field', () => {
  const SEARCH_TICKETS = 'GET /events/*/tickets';

  function submitSearch(text) {
    const field = screen.getByLabelText('Name, e-mail or order number');
    fireEvent.changeText(field, text);
    return act(() => field.props.onSubmitEditing({nativeEvent: {text}}));
  }

  beforeEach(() => fakeApi.setResponse(SEARCH_TICKETS, createListResponse([])));

  it('checks in an imported barcode', async () => {
    await openCheckIn();

    await submitSearch('SHOP-00123');

    expect(listScans()).toMatchObject([{qrToken: 'SHOP-00123'}]);
  });

  it('checks in a token that follows earlier search text', async () => {
    await openCheckIn();
    fakeApi.setNextResponse(
      CHECK_INS,
      createResponse(createCheckIn('not_found')),
    );

    await submitSearch(`ada${ticket.qrToken}`);

    await waitFor(() => expect(listScans()[1]?.qrToken).toBe(ticket.qrToken));
  });

  it('shows no refusal for a mistyped name', async () => {
    await openCheckIn({result: 'not_found'});

    await submitSearch('Pirya');

    expect(await screen.findByText('No tickets match')).toBeVisible();
    expect(screen.queryByText('Invalid ticket')).toBeNull();
  });

  it('checks nothing in when the search has results', async () => {
    await openCheckIn();
    fakeApi.setResponse(SEARCH_TICKETS, createListResponse([ticket]));

    await submitSearch('4242');

    expect(listScans()).toEqual([]);
  });
});
