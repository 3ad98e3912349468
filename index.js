import './src/services/native/defineExpoPlatform';
// Evaluated before registerComponent: in debug builds it registers its own "main" component.
import 'expo';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { listenForOpenedFiles } from './src/services/native/incomingFiles';
import { createNativeServices } from './src/services/native/nativeServices';

const services = createNativeServices();

/** Mounted once per Android activity or iOS scene, each of which has its own launch URL. */
function Root() {
  useEffect(listenForOpenedFiles, []);
  return <App services={services} />;
}

AppRegistry.registerComponent('main', () => Root);
