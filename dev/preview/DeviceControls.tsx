import {useEffect, useState, type FormEvent} from 'react';
import {parseState, STORAGE_KEY} from '../../src/redux/savedState';
import type {CameraPermission} from '../../src/services/scanner';
import type {FakeDevice} from '../fakeDevice';

const TICKET_POLLING_INTERVAL_MS = 2000;

interface DevTicket {
  qrToken: string;
  orderNumber: string;
  ticketTypeName: string;
}

interface Props {
  device: FakeDevice;
  apiBaseUrl: string;
}

/** The selected event's tickets; none before an event is chosen or without the dev server. */
async function fetchNewestTickets(apiBaseUrl: string): Promise<DevTicket[]> {
  const savedJson = localStorage.getItem(STORAGE_KEY);
  const selection = savedJson && parseState(savedJson).selection.current;
  if (!selection) {
    return [];
  }
  const response = await fetch(
    `${apiBaseUrl}/dev/events/${selection.eventId}/tickets`,
  );
  return response.ok ? (await response.json()).items : [];
}

/** Lets a person drive the fake camera and network. */
export function DeviceControls({device, apiBaseUrl}: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const [code, setCode] = useState('');
  const [isCameraOff, setIsCameraOff] = useState(false);
  const [tickets, setTickets] = useState<DevTicket[]>([]);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const loadTickets = () => fetchNewestTickets(apiBaseUrl).then(setTickets);
    loadTickets();
    const timer = setInterval(loadTickets, TICKET_POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiBaseUrl, isOpen]);

  function scanCode(text: string) {
    setIsCameraOff(!device.scanCode(text));
  }

  function submitTypedCode(event: FormEvent) {
    event.preventDefault();
    scanCode(code.trim());
  }

  function changePermission(permission: CameraPermission) {
    device.cameraPermission = permission;
    // The app reads the permission again when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <details onToggle={event => setIsOpen(event.currentTarget.open)}>
      <summary>Device</summary>
      <form onSubmit={submitTypedCode}>
        {tickets.map(({qrToken, orderNumber, ticketTypeName}) => (
          <button key={qrToken} type="button" onClick={() => scanCode(qrToken)}>
            Scan {orderNumber} · {ticketTypeName}
          </button>
        ))}
        <input
          aria-label="QR code text"
          placeholder="Type or paste a QR code's text"
          value={code}
          onChange={event => setCode(event.target.value)}
        />
        <button>Scan</button>
        {isCameraOff && (
          <output>The camera is off: open the Check-in tab.</output>
        )}
        <label>
          <input
            type="checkbox"
            defaultChecked={device.isConnected}
            onChange={event => device.setConnected(event.target.checked)}
          />
          Network connected
        </label>
        <label>
          <input
            type="checkbox"
            defaultChecked={device.cameraPermission === 'granted'}
            onChange={event =>
              changePermission(event.target.checked ? 'granted' : 'denied')
            }
          />
          Camera allowed
        </label>
      </form>
    </details>
  );
}
