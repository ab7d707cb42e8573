import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Funnel from 'lucide-react-native/icons/funnel';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import UsersRound from 'lucide-react-native/icons/users-round';

import { useMembership } from '../hooks/useMembership';
import { hasAccess, type Access } from '../utils/access';
import type { SectionName } from './route-types';

export interface AppSection {
  name: SectionName;
  icon: LucideIcon;
  access: Access;
  /** On a tablet, a detail opens in a pane beside the list or in a panel over the screen. */
  detailStyle: 'pane' | 'panel';
  /** On a phone, the section is listed in More instead of the tab bar. */
  isInMore?: boolean;
}

export const SECTIONS: AppSection[] = [
  { name: 'Dashboard', icon: LayoutDashboard, access: 'member', detailStyle: 'panel' },
  { name: 'Contacts', icon: UsersRound, access: 'contacts', detailStyle: 'pane' },
  { name: 'Conversations', icon: MessageCircle, access: 'conversations', detailStyle: 'pane' },
  { name: 'Calendar', icon: CalendarDays, access: 'calendar', detailStyle: 'panel' },
  {
    name: 'Projects',
    icon: SquareKanban,
    access: 'projects',
    detailStyle: 'panel',
    isInMore: true,
  },
  { name: 'Funnels', icon: Funnel, access: 'funnels', detailStyle: 'pane', isInMore: true },
  { name: 'Team', icon: UserRoundPlus, access: 'owner', detailStyle: 'pane', isInMore: true },
  { name: 'Settings', icon: Settings, access: 'member', detailStyle: 'pane', isInMore: true },
  { name: 'More', icon: Ellipsis, access: 'member', detailStyle: 'panel' },
];

export function getTabName(section: SectionName): string {
  return `${section}Tab`;
}

export function useAccessibleSections(): AppSection[] {
  const member = useMembership();
  return SECTIONS.filter((section) => hasAccess(member, section.access));
}
