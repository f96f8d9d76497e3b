import './preview.css';
import { createNavigationContainerRef } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { systemClock } from '../src/services/systemClock';
import { browserCapture } from './services/browserCapture';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { createBrowserDatabase } from './services/createBrowserDatabase';
import { createBrowserFiles } from './services/createBrowserFiles';

/** Returns the `data` query parameter and removes it, so that a reload keeps later changes. */
function consumeDatasetName() {
  const url = new URL(window.location.href);
  const datasetName = url.searchParams.get('data');
  url.searchParams.delete('data');
  window.history.replaceState(null, '', url);
  return datasetName;
}

/** react-native-web ignores `submitBehavior`, and blurs the grid's input after Enter. */
function keepNumberInputFocused({ key, target }) {
  if (key === 'Enter' && target.inputMode === 'decimal') {
    target.addEventListener('blur', () => target.focus(), { once: true });
  }
}

async function startPreview() {
  const services = {
    ...createBrowserFiles(),
    capture: browserCapture,
    clock: systemClock,
    database: await createBrowserDatabase(consumeDatasetName()),
    DatePicker: BrowserDatePicker,
    logError: console.error,
  };
  const navigationRef = createNavigationContainerRef();
  // The browser tests and the screenshot scenes open screens and inject faults through this.
  window.preview = { navigationRef, services };
  createRoot(document.getElementById('root')).render(
    <App services={services} navigationRef={navigationRef} />,
  );
}

document.addEventListener('keydown', keepNumberInputFocused, { capture: true });
startPreview();
