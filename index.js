import { createAndroidServices } from './src/adapters/createAndroidServices';
import { readBuildConfig } from './src/adapters/readBuildConfig';
import { registerApp } from './src/registerApp';

registerApp(createAndroidServices(), readBuildConfig());
