import { spacing } from '@slatebook/design-tokens';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '../../hooks/useLayout';
import { DETACHED_PANE, PaneContext } from '../../hooks/usePane';
import { registerOverlay } from '../../stores/overlay-store';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FormScrollView } from '../layout/FormScrollView';
import { ModalFrame } from './ModalFrame';
import { OverlayHost } from './OverlayHost';

const DEFAULT_DIALOG_WIDTH = 480;

export interface SheetProps {
  title: string;
  isVisible: boolean;
  onClose(): void;
  /** Called after the exit animation. Open a system picker or share sheet from here. */
  onHidden?(): void;
  /** Pinned under the title, such as a search field. */
  header?: ReactNode;
  /** Pinned at the bottom, such as the main button. */
  footer?: ReactNode;
  /** Set when `children` is a list that scrolls by itself. */
  hasOwnScroll?: boolean;
  /** The maximum width on a tablet. */
  dialogWidth?: number;
  children: ReactNode;
}

/** A bottom sheet on a phone, a centred dialog on a tablet. `children` mount only while it shows. */
export function Sheet({
  title,
  header,
  footer,
  hasOwnScroll,
  dialogWidth = DEFAULT_DIALOG_WIDTH,
  children,
  ...frameProps
}: SheetProps) {
  const { t } = useTranslation();
  const id = useId();
  const isWide = useIsWide();
  const { isVisible, onClose } = frameProps;

  useEffect(() => (isVisible ? registerOverlay('sheetIds', id) : undefined), [isVisible, id]);

  return (
    <ModalFrame
      label={title}
      dialogWidth={isWide ? dialogWidth : undefined}
      overlay={<OverlayHost sheetId={id} />}
      {...frameProps}
    >
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton icon={X} label={t('common.actions.close')} variant="plain" onPress={onClose} />
      </View>
      {header ? <View style={styles.pinned}>{header}</View> : null}
      <PaneContext value={DETACHED_PANE}>
        {hasOwnScroll ? children : <FormScrollView>{children}</FormScrollView>}
      </PaneContext>
      {footer ? <View style={styles.pinned}>{footer}</View> : null}
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
