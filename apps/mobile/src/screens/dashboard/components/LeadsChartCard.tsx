import type { WeeklyLeadCount } from '@slatebook/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../hooks/useFormatters';
import { usePlatformServices } from '../../../services/platform-services';
import { PanelCard } from './PanelCard';

const CHART_HEIGHT = 132;

interface LeadsChartCardProps {
  weeks: WeeklyLeadCount[];
}

export function LeadsChartCard({ weeks }: LeadsChartCardProps) {
  const { t } = useTranslation();
  const { BarChart } = usePlatformServices().views;
  const { formatDate } = useFormatters();
  const [width, setWidth] = useState(0);
  const bars = weeks.map(({ weekStart, count }, index) => ({
    label: String(new Date(weekStart).getUTCDate()),
    value: count,
    isHighlighted: index === weeks.length - 1,
  }));
  const description = weeks
    .map(({ weekStart, count }) =>
      t('dashboard.leadsChart.bar', { date: formatDate(weekStart), count }),
    )
    .join('. ');

  return (
    <PanelCard
      title={t('dashboard.leadsChart.title')}
      note={t('dashboard.leadsChart.range', { count: weeks.length })}
    >
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.chart}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <BarChart bars={bars} width={width} height={CHART_HEIGHT} />}
      </View>
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
