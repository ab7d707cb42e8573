import type { Appointment, CalendarEntry, Resource } from '@slatebook/contracts';
import type { Tone } from '@slatebook/design-tokens';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Drone from 'lucide-react-native/icons/drone';
import Package from 'lucide-react-native/icons/package';

/** Indexed by a service's `colorIndex`. */
export const SERVICE_TONES = ['violet', 'teal', 'amber', 'blue', 'pink', 'green'] as const;

export const STATUS_TONES: Record<Appointment['status'], Tone> = {
  scheduled: 'blue',
  confirmed: 'green',
  done: 'slate',
  no_show: 'amber',
  cancelled: 'red',
};

export const RESOURCE_ICONS: Record<Resource['kind'], LucideIcon> = {
  room: DoorOpen,
  camera: Camera,
  drone: Drone,
  other: Package,
};

export function getServiceTone(colorIndex: number): Tone {
  return SERVICE_TONES[colorIndex] ?? 'blue';
}

export function getEntryTone(entry: CalendarEntry): Tone {
  return entry.visibility === 'busy' ? 'slate' : getServiceTone(entry.colorIndex);
}
