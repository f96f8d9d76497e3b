import { useState } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './src/services/native/createNativeServices';

function Root() {
  // Android can mount a new activity, with its own launch URL, in a runtime that is still running.
  const [services] = useState(createNativeServices);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
