import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { createApp } from '@/app/createApp';
import { createNativeDependencies } from '@/services/device/createNativeDependencies';
import { createFirebaseClients } from '@/services/firebase/createFirebaseClients';
import { name } from '../../app.json';
import { connectToEmulators, DEVELOPMENT_APP_CONFIG as config } from '../connectToEmulators';

const device = createNativeDependencies();
const firebase = connectToEmulators(createFirebaseClients(config, device.authPersistence));

AppRegistry.registerComponent(name, () => createApp({ config, device, firebase }));
