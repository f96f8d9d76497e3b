import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, Modal, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { prepareDatabase } from '../../src/app/prepareDatabase';
import { appearance } from '../../src/services/native/appearance';
import { createDatabase } from '../../src/services/native/createDatabase';
import { createFileSystem } from '../../src/services/native/createFileSystem';
import { share } from '../../src/services/native/share';
import { resetFakeNitroSqlite, setDatabaseFull } from '../fakes/libraries/fakeNitroSqlite';
import {
  directories,
  files,
  resetFakeReactNativeFs,
  setFileSystemFull,
} from '../fakes/libraries/fakeReactNativeFs';
import { resetFakeShareModule } from '../fakes/libraries/fakeShareModule';
import { createUnopenedServices } from '../support/createTestServices';
import { renderApp } from '../support/renderApp';

jest.mock('react-native-fs', () => require('../fakes/libraries/fakeReactNativeFs'));
jest.mock('react-native-nitro-sqlite', () => require('../fakes/libraries/fakeNitroSqlite'));
jest.mock('react-native-share', () => {
  const { NativeModules } = require('react-native');
  NativeModules.RNShare = require('../fakes/libraries/fakeShareModule').fakeShareModule;
  return jest.requireActual('react-native-share');
});

const INBOX_DIRECTORY = `${RNFS.DocumentDirectoryPath}/Inbox`;

/** Returns the live set of the listeners that are added to `emitter` from now on. */
function collectListeners(emitter) {
  const listeners = new Set();
  jest.spyOn(emitter, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return listeners;
}

/** Stores a file where `platform` puts one that is opened with the app, and returns its URI. */
function storeOpenedFile(platform, fileName, content) {
  if (platform === 'android') {
    const uri = `content://documents/${encodeURIComponent(fileName)}`;
    files.set(uri, Buffer.from(content));
    return uri;
  }
  directories.set(INBOX_DIRECTORY, {});
  files.set(`${INBOX_DIRECTORY}/${fileName}`, Buffer.from(content));
  return `file:///private${INBOX_DIRECTORY}/${encodeURIComponent(fileName)}`;
}

/** The services of one process: the phone's adapters, over fakes of their libraries. */
function createServices() {
  const services = createUnopenedServices();
  return {
    ...services,
    appearance,
    database: createDatabase(),
    fileSystem: createFileSystem(services.clock),
    logError: jest.fn(),
    share,
  };
}

/** Plays the system of a phone on which the app is installed. `platform` is "android" or "ios". */
export async function createPhone(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  resetFakeReactNativeFs();
  resetFakeShareModule();
  await resetFakeNitroSqlite();
  const urlListeners = collectListeners(Linking);
  const appStateListeners = collectListeners(AppState);
  const backListeners = collectListeners(BackHandler);
  let launchUrl = null;
  Linking.getInitialURL.mockImplementation(async () => launchUrl);

  const phone = {
    /** Those of the current process, or of the next one after `killApp`. */
    services: createServices(),

    startApp: (routeName, params) => renderApp(phone.services, routeName, params),

    /** Ends the process, so that no later write of its own reaches the disk. */
    killApp() {
      const waitForever = () => new Promise(() => {});
      Object.assign(phone.services.database, {
        executeTransaction: waitForever,
        selectRows: waitForever,
      });
      screen.unmount();
      launchUrl = null;
      phone.services = createServices();
    },

    /** "Open with Tallyside". If the app is not running, its next start receives the file. */
    async openFile(fileName, content) {
      const url = storeOpenedFile(platform, fileName, content);
      // MainActivity replaces its intent with each new one.
      if (platform === 'android' || urlListeners.size === 0) {
        launchUrl = url;
      }
      await act(async () => urlListeners.forEach(listener => listener({ url })));
    },

    listInboxFileNames: async () =>
      (await RNFS.readDir(INBOX_DIRECTORY)).map(({ path }) => path.split('/').at(-1)),

    leaveApp: () => act(async () => appStateListeners.forEach(listener => listener('background'))),

    /** Android gives Back to the topmost modal, or else to the newest listener that accepts it. */
    async pressBack() {
      const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
      await act(async () => {
        if (modal) {
          fireEvent(modal, 'requestClose');
        } else {
          [...backListeners].reverse().some(listener => listener());
        }
      });
    },

    setDiskFull(isFull) {
      setDatabaseFull(isFull);
      setFileSystemFull(isFull);
    },
  };

  await prepareDatabase(phone.services);
  return phone;
}
