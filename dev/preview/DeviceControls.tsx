import {useState, type FormEvent} from 'react';
import type {CameraPermission} from '../../src/services/scanner';
import type {FakeDevice} from '../fakeDevice';

/** Lets a person drive the fake camera and network. */
export function DeviceControls({device}: {device: FakeDevice}) {
  const [code, setCode] = useState('');
  const [isCameraOff, setIsCameraOff] = useState(false);

  function scanCode(event: FormEvent) {
    event.preventDefault();
    setIsCameraOff(!device.scanCode(code.trim()));
  }

  function changePermission(permission: CameraPermission) {
    device.cameraPermission = permission;
    // The app reads the permission again when it returns to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  }

  return (
    <details>
      <summary>Device</summary>
      <form onSubmit={scanCode}>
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
