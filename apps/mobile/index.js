import { registerApp } from './src/register-app';
import { nativeServices } from './src/services/native';

registerApp(nativeServices);
