import type { FeatureRoutes } from '../../navigation/route-types';
import { ContactImportScreen } from './ContactImportScreen';

export type ContactFileParams = { ContactImport: undefined };

export const contactFileRoutes: FeatureRoutes = { editors: { ContactImport: ContactImportScreen } };
