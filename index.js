import './src/services/native/defineExpoPlatform';
// Evaluated before registerComponent: in debug builds it registers its own "main" component.
import 'expo';
import { AppRegistry } from 'react-native';
import App from './App';
import { createNativeServices } from './src/services/native/nativeServices';

const services = createNativeServices();

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent('main', () => Root);
