import type { FeatureRoutes } from '../../navigation/route-types';
import { MoreScreen } from './MoreScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParams = { More: undefined; Settings: undefined };

export const settingsRoutes: FeatureRoutes = {
  sections: { More: MoreScreen, Settings: SettingsScreen },
};
