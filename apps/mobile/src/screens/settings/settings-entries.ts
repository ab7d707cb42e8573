import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Gem from 'lucide-react-native/icons/gem';
import KeyRound from 'lucide-react-native/icons/key-round';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import UserRound from 'lucide-react-native/icons/user-round';
import Workflow from 'lucide-react-native/icons/workflow';

import type { translation } from '../../i18n/resources';
import type { Access } from '../../utils/access';

export interface SettingsEntry {
  screen: keyof typeof translation.settings.entries;
  icon: LucideIcon;
  tone: Tone;
  access: Access;
}

export const ACCOUNT_ENTRIES: SettingsEntry[] = [
  { screen: 'Profile', icon: UserRound, tone: 'blue', access: 'member' },
  { screen: 'Passkeys', icon: KeyRound, tone: 'violet', access: 'member' },
  { screen: 'NotificationSettings', icon: Bell, tone: 'amber', access: 'member' },
];

export const STUDIO_ENTRIES: SettingsEntry[] = [
  { screen: 'WorkspaceSettings', icon: Building, tone: 'blue', access: 'member' },
  { screen: 'CustomFields', icon: TextCursorInput, tone: 'teal', access: 'settings' },
  { screen: 'Services', icon: Clapperboard, tone: 'pink', access: 'settings' },
  { screen: 'Resources', icon: Camera, tone: 'amber', access: 'settings' },
  { screen: 'Templates', icon: LayoutTemplate, tone: 'green', access: 'settings' },
  { screen: 'Workflows', icon: Workflow, tone: 'violet', access: 'settings' },
];

export const PLAN_ENTRY: SettingsEntry = {
  screen: 'Plan',
  icon: Gem,
  tone: 'teal',
  access: 'owner',
};
