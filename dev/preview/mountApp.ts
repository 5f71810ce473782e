import { AppRegistry } from 'react-native';
import { name as appName } from '../../app.json';

/** Renders the registered app in `phone.html`, as the Activity does on a phone. */
export function mountApp(): void {
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}
