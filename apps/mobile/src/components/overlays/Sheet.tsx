import { spacing } from '@slatebook/design-tokens';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsWide } from '../../hooks/useLayout';
import { DETACHED_PANE, PaneContext } from '../../hooks/usePane';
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
  /** Called once the native modal is gone. Open a system picker or share sheet from here. */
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

/**
 * A bottom sheet on a phone, a centred dialog on a tablet. `children` mount only while it shows.
 * It opens over the sheet that it is rendered in, and waits for any other to close.
 */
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
  const isWide = useIsWide();
  return (
    <ModalFrame
      label={title}
      dialogWidth={isWide ? dialogWidth : undefined}
      overlayHost={<OverlayHost />}
      {...frameProps}
    >
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon={X}
          label={t('common.actions.close')}
          variant="plain"
          onPress={frameProps.onClose}
        />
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
  title: { flex: 1, paddingVertical: spacing.sm },
  pinned: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
