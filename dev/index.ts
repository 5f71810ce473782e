import { registerApp } from '../src/registerApp';
import { devConfig } from './devConfig';
import { mountApp } from './preview/mountApp';
import { mountPanel } from './preview/panel/mountPanel';
import { PreviewPhone } from './preview/phone/PreviewPhone';
import { readServerKind, readServerUrl } from './preview/serverQuery';

const phone = new PreviewPhone();
phone.services.network.serverKind = readServerKind();

registerApp(phone.services, { ...devConfig, serverUrl: readServerUrl() });
mountApp();
mountPanel(phone);
