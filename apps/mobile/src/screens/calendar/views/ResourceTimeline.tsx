import type { CalendarEntry, Resource } from '@slatebook/contracts';
import { colors, spacing } from '@slatebook/design-tokens';
import Users from 'lucide-react-native/icons/users-round';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, cardStyle, IconTile } from '../../../components';
import { useFontScale } from '../../../hooks/useFontScale';
import { useFormatters } from '../../../hooks/useFormatters';
import { RESOURCE_ICONS } from '../appearance';
import { buildTimeAxis, getDay, getLength, listHourMarks } from '../day-geometry';
import { getInitialPosition, getTextOffset, layOutBlocks, type GridBlock } from '../grid-blocks';
import type { CalendarState } from '../useCalendarState';
import { HOUR_MS } from '../wall-clock';
import { EmptySlot } from './EmptySlot';
import { EntryBlock } from './EntryBlock';
import { HourLabel } from './HourLabel';
import { NowLine } from './NowLine';
import { useInitialScroll } from './useInitialScroll';

const HOUR_WIDTH = 76;
const HEADER_HEIGHT = 44;
const REGULAR_METRICS = { nameWidth: 176, laneHeight: 76 };
const COMPACT_METRICS = { nameWidth: 100, laneHeight: 62 };
const LANE_GAP = 6;

function convertToWidth(lengthMs: number): number {
  return (lengthMs / HOUR_MS) * HOUR_WIDTH;
}

interface ResourceTimelineProps {
  calendar: CalendarState;
  resources: Resource[];
  entries: CalendarEntry[];
  isCompact: boolean;
}

/** A row per resource, and one for entries without any. The names stay while the hours scroll. */
export function ResourceTimeline({
  calendar,
  resources,
  entries,
  isCompact,
}: ResourceTimelineProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { date, timezone, memberId } = calendar;
  const fontScale = useFontScale();
  const metrics = isCompact ? COMPACT_METRICS : REGULAR_METRICS;
  const nameWidth = metrics.nameWidth * fontScale;
  const laneHeight = metrics.laneHeight * fontScale;
  const { day, axis, marks } = useMemo(() => {
    const day = getDay(date, timezone);
    const axis = buildTimeAxis([day], timezone);
    return { day, axis, marks: listHourMarks(axis, day, timezone) };
  }, [date, timezone]);

  const rows = [...resources, undefined]
    .map((resource) => {
      const rowEntries = entries.filter(({ resourceIds }) =>
        resource ? resourceIds.includes(resource.id) : resourceIds.length === 0,
      );
      const blocks = layOutBlocks(rowEntries, axis, day);
      const laneCount = Math.max(1, ...blocks.map((block) => block.columnCount));
      const name = resource?.name ?? t('calendar.resources.unassigned');
      return { resource, name, blocks, height: laneCount * laneHeight + LANE_GAP + 1 };
    })
    .filter(({ resource, blocks }) => blocks.length > 0 || (resource && !resource.isArchived));
  const initialPosition = getInitialPosition(rows.flatMap(({ blocks }) => blocks));
  const scrollProps = useInitialScroll({ x: convertToWidth(initialPosition) });

  const getBlockFrame = (block: GridBlock) => ({
    left: convertToWidth(block.start) + 1,
    width: convertToWidth(getLength(block)) - 2,
    top: block.columnIndex * laneHeight + LANE_GAP,
    height: laneHeight - LANE_GAP,
  });

  return (
    <View style={styles.card}>
      <View style={[styles.names, { width: nameWidth }]}>
        {rows.map(({ resource, name, height }) => (
          <View key={resource?.id ?? name} style={[styles.row, styles.nameRow, { height }]}>
            {!isCompact && (
              <IconTile icon={resource ? RESOURCE_ICONS[resource.kind] : Users} tone="slate" />
            )}
            <View style={styles.nameTexts}>
              <AppText variant={isCompact ? 'secondaryStrong' : 'bodyStrong'} numberOfLines={2}>
                {name}
              </AppText>
              {resource && (
                <AppText variant="secondary" numberOfLines={1}>
                  {t(resource.isArchived ? 'services.archived' : `services.kind.${resource.kind}`)}
                </AppText>
              )}
            </View>
          </View>
        ))}
      </View>
      <ScrollView {...scrollProps} horizontal>
        <View style={{ width: convertToWidth(axis.length) }}>
          <View style={styles.header}>
            {marks.map((mark) => (
              <HourLabel
                key={mark.instant}
                mark={mark}
                marks={marks}
                timezone={timezone}
                style={[styles.hourLabel, { left: convertToWidth(mark.position) }]}
              />
            ))}
          </View>
          <View>
            {marks.map(({ instant, position }) => (
              <View key={instant} style={[styles.hourLine, { left: convertToWidth(position) }]} />
            ))}
            {rows.map(({ resource, name, blocks, height }) => (
              <View
                key={resource?.id ?? name}
                testID={`resource-row-${name}`}
                style={[styles.row, { height }]}
              >
                {!resource?.isArchived &&
                  marks.map(({ instant, position }) => (
                    <EmptySlot
                      key={instant}
                      label={`${name}, ${formatTime(instant, timezone)}`}
                      instant={instant}
                      memberId={memberId}
                      resourceId={resource?.id}
                      frame={{ top: 0, height, left: convertToWidth(position), width: HOUR_WIDTH }}
                    />
                  ))}
                {blocks.map((block) => (
                  <EntryBlock
                    key={block.entry.id}
                    entry={block.entry}
                    frame={getBlockFrame(block)}
                    textOffset={{ left: convertToWidth(getTextOffset(block, initialPosition)) }}
                    hidesTime
                  />
                ))}
              </View>
            ))}
            <NowLine axis={axis} day={day} hourSize={HOUR_WIDTH} orientation="vertical" />
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardStyle, flexDirection: 'row', overflow: 'hidden' },
  names: { paddingTop: HEADER_HEIGHT, paddingLeft: spacing.lg },
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, overflow: 'hidden' },
  nameTexts: { flex: 1, paddingRight: spacing.xs },
  header: { height: HEADER_HEIGHT },
  hourLabel: { top: 0, bottom: 0, justifyContent: 'center' },
  hourLine: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.divider },
});
