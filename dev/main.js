import './preview.css';
import { createNavigationContainerRef } from '@react-navigation/native';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { systemClock } from '../src/services/systemClock';
import { browserCapture } from './services/browserCapture';
import { BrowserDatePicker } from './services/BrowserDatePicker';
import { connectBrowserDatabase } from './services/connectBrowserDatabase';
import { createBrowserFiles } from './services/createBrowserFiles';
import { waitUntilIdle } from './waitUntilIdle';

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

/** Themes the browser's own controls, such as the date input. */
function setColorScheme(scheme) {
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
}

const root = createRoot(document.getElementById('root'));
let connection = null;

/** Starts the app afresh. A `datasetName` replaces the saved data; null keeps it. */
async function startApp(datasetName) {
  connection?.terminate();
  flushSync(() => root.render(null));
  connection = await connectBrowserDatabase(datasetName);

  // The objects are copies, so that an injected fault ends with this start.
  const services = {
    ...createBrowserFiles(),
    appearance: { setColorScheme },
    capture: { ...browserCapture },
    clock: { ...systemClock },
    database: connection.database,
    DatePicker: BrowserDatePicker,
    logError: console.error,
  };
  const navigationRef = createNavigationContainerRef();
  // The browser tests and the scenes open screens and inject faults through this.
  window.preview = {
    navigationRef,
    services,
    startApp,
    waitUntilIdle: () => waitUntilIdle(connection),
  };
  const navigationProps = { ref: navigationRef, documentTitle: { enabled: false } };
  root.render(<App services={services} navigationProps={navigationProps} />);
}

document.addEventListener('keydown', keepNumberInputFocused, { capture: true });
startApp(consumeDatasetName());
