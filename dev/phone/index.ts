// The entry point of debug builds: the native services, plus stand-ins for push and billing.
import { registerApp } from '../../apps/mobile/src/register-app';
import { nativeServices } from '../../apps/mobile/src/services/native';
import { fakeBilling } from '../fakeBilling';
import { fakePush } from '../fakePush';

registerApp({ ...nativeServices, billing: fakeBilling, push: fakePush });
