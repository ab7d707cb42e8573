import { colors, shadows } from '@slatebook/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';

const LIST_WIDTHS = { rail: 310, sidebar: 360 };
const PANEL_WIDTH = 440;
const EXIT_ANIMATION_MS = 400;

export type DetailPresentation = 'cover' | 'pane' | 'panel';

interface ListDetailLayoutProps {
  presentation: DetailPresentation;
  hasDetail: boolean;
  list: ReactNode;
  detail: ReactNode;
  /** Fills the detail pane while nothing is selected. */
  placeholder: ReactNode;
}

/** Only styles differ between presentations, so resizing the window keeps each screen's state. */
export function ListDetailLayout({
  presentation,
  hasDetail,
  list,
  detail,
  placeholder,
}: ListDetailLayoutProps) {
  const listWidth = LIST_WIDTHS[useLayout() === 'sidebar' ? 'sidebar' : 'rail'];
  const detailStyle = {
    cover: styles.cover,
    pane: { left: listWidth },
    panel: [styles.panel, hasDetail && styles.openPanel],
  }[presentation];
  const isPane = presentation === 'pane';
  // The empty stack stays mounted, behind the list once the last detail has slid out.
  const [hadDetail, setHadDetail] = useState(hasDetail);
  useEffect(() => {
    const timer = setTimeout(() => setHadDetail(hasDetail), hasDetail ? 0 : EXIT_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [hasDetail]);

  return (
    <View style={styles.container}>
      <View
        // Otherwise `aria-hidden` toggles view flattening, which reparents the list's native views.
        collapsable={false}
        aria-hidden={presentation === 'cover' && hasDetail}
        style={isPane ? [styles.listPane, { width: listWidth }] : styles.fill}
      >
        {list}
      </View>
      {isPane && (
        <View aria-hidden={hasDetail} style={styles.fill}>
          {placeholder}
        </View>
      )}
      <View
        testID="detail-pane"
        style={[
          styles.detail,
          detailStyle,
          !hasDetail && styles.empty,
          !hasDetail && !hadDetail && styles.behindList,
        ]}
      >
        {detail}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { borderRightWidth: 1, borderRightColor: colors.fieldBorder },
  detail: { position: 'absolute', top: 0, right: 0, bottom: 0, overflow: 'hidden' },
  empty: { pointerEvents: 'none' },
  behindList: { zIndex: -1 },
  cover: { left: 0 },
  panel: { width: PANEL_WIDTH },
  openPanel: { boxShadow: shadows.floating },
});
