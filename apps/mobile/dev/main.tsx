import { createRoot } from 'react-dom/client';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { App } from '../src/App';
import { browserStorage, createFramePaymentBrowser } from './browserServices';
import { DevControls } from './controls/DevControls';
import { createFakeServices } from './fakes/createFakeServices';
import './preview.css';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`index.html has no element with id ${id}`);
  return element;
}

// @gorhom/bottom-sheet causes Reanimated warnings that the app cannot act on.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

// Browser tests store the address of their own server under this key.
const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:${API_PORT}`;
const services = {
  ...createFakeServices(apiUrl, browserStorage),
  paymentBrowser: createFramePaymentBrowser(getElement('phone')),
  clipboard: { copyText: (text: string) => void navigator.clipboard.writeText(text) },
};

createRoot(getElement('app')).render(<App services={services} />);
createRoot(getElement('controls')).render(<DevControls services={services} />);
