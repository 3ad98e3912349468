import './src/services/native/defineExpoPlatform';
// Evaluated before registerComponent: in debug builds it registers its own "main" component.
import 'expo';
import { useEffect } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { logError } from './src/services/errorLog';
import { createNativeServices } from './src/services/native/nativeServices';

const services = createNativeServices();

/** Mounted once for each Android activity or iOS scene. */
function Root() {
  useEffect(() => {
    services.incomingFiles.receiveLaunchFile().catch(error => logError('receiveLaunchFile', error));
  }, []);

  return <App services={services} />;
}

AppRegistry.registerComponent('main', () => Root);
