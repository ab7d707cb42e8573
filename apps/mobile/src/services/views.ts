import type { ComponentType, ReactElement } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `yyyy-MM-dd` or `HH:mm`: a wall-clock value that belongs to no timezone. */
  value: string;
  isVisible: boolean;
  onConfirm(value: string): void;
  onDismiss(): void;
}

export interface ShimmerProps {
  /** A tree of plain `View` elements, whose leaves are the placeholder shapes. */
  children: ReactElement;
}

/** Fills its parent, starts playing at once, and shows the system controls with full screen. */
export interface VideoViewProps {
  url: string;
  startSeconds: number;
  onProgress(seconds: number): void;
  onError(): void;
}

export interface BarChartProps {
  bars: { label: string; value: number; isHighlighted: boolean }[];
  width: number;
  /** The total height, with the value above and the label below each bar. */
  height: number;
}

export interface PlatformViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  Shimmer: ComponentType<ShimmerProps>;
  VideoView: ComponentType<VideoViewProps>;
  BarChart: ComponentType<BarChartProps>;
}
