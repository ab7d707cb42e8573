import { spacing } from '@slatebook/design-tokens';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { usePlatformServices } from '../../../services/platform-services';
import { showErrorToast } from '../../../stores/toast-store';
import { splitLinks } from '../message-links';

const COLLAPSIBLE_LENGTH = 1200;
const COLLAPSED_LINE_COUNT = 12;

interface MessageTextProps {
  text: string;
  color: string;
}

/** Selectable text with pressable links. A long one, such as a quoted e-mail, starts collapsed. */
export function MessageText({ text, color }: MessageTextProps) {
  const { t } = useTranslation();
  const { links } = usePlatformServices();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > COLLAPSIBLE_LENGTH;

  function openLink(url: string): void {
    links.openUrl(url).catch(() => showErrorToast(t('conversations.thread.linkFailed')));
  }

  return (
    <>
      <AppText
        selectable
        color={color}
        numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {splitLinks(text).map((run, index) =>
          run.isLink ? (
            <AppText
              key={index}
              role="link"
              color={color}
              onPress={() => openLink(run.text)}
              style={styles.link}
            >
              {run.text}
            </AppText>
          ) : (
            run.text
          ),
        )}
      </AppText>
      {isCollapsible && (
        <Touchable hitSlop={spacing.md} onPress={() => setIsExpanded(!isExpanded)}>
          <AppText variant="bodyStrong" color={color}>
            {t(isExpanded ? 'conversations.thread.showLess' : 'conversations.thread.showMore')}
          </AppText>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
