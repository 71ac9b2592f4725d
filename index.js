import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/createApp';
import { readAppConfig } from './src/config/appConfig';
import { createNativeDependencies } from './src/services/device/createNativeDependencies';
import { createFirebaseClients } from './src/services/firebase/createFirebaseClients';

const config = readAppConfig();
const device = createNativeDependencies();
const firebase = createFirebaseClients(config, device.authPersistence);

AppRegistry.registerComponent(name, () => createApp({ config, device, firebase }));
