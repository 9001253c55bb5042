import {createRoot} from 'react-dom/client';
import App from '../../App';
import {FakeDevice} from '../fakeDevice';
import {DeviceControls} from './DeviceControls';
import {createPreviewServices} from './previewServices';

declare global {
  interface Window {
    /** For end-to-end tests. */
    fakeDevice: FakeDevice;
  }
}

// Query parameters: api=<base URL>, camera=denied, controls=hidden.
const parameters = new URLSearchParams(location.search);

const device = new FakeDevice();
if (parameters.get('camera') === 'denied') {
  device.cameraPermission = 'denied';
}
window.fakeDevice = device;

const services = createPreviewServices(
  device,
  parameters.get('api') ?? `${location.origin}/api`,
);
createRoot(document.getElementById('app')!).render(<App services={services} />);

if (parameters.get('controls') !== 'hidden') {
  createRoot(document.getElementById('controls')!).render(
    <DeviceControls device={device} apiBaseUrl={services.apiBaseUrl} />,
  );
}
