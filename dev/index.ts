import { registerApp } from '../src/registerApp';
import { devConfig } from './devConfig';
import { mountApp } from './preview/mountApp';
import { runClockInRealTime } from './preview/runClockInRealTime';
import { createFakeServices } from './services/createFakeServices';

const services = createFakeServices();
runClockInRealTime(services.clock);
registerApp(services, devConfig);
mountApp();
