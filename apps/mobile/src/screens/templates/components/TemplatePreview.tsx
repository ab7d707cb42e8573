import type { Template } from '@slatebook/contracts';
import { colors, fonts, radii, spacing, tones } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTemplateOptions } from '../../../api/templates-api';
import { AppText } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { VideoPlayer } from '../../media/VideoPlayer';
import { parseBody } from '../template-body';

const MAX_BUBBLE_WIDTH = 340;

type TemplatePreviewProps = Pick<Template, 'channel' | 'body' | 'media'>;

/** The message as an outgoing bubble, with an example value for each variable. */
export function TemplatePreview({ channel, body, media }: TemplatePreviewProps) {
  const { t } = useTranslation();
  const variables = useTemplateOptions().data?.variables;
  const segments = variables
    ? parseBody(body.trim(), variables)
    : [{ kind: 'text', text: body } as const];
  const hasVariables = segments.some(({ kind }) => kind === 'variable');

  return (
    <View testID="template-preview" style={styles.panel}>
      <View style={styles.column}>
        <View style={[styles.bubble, media && styles.withVideo]}>
          {media && <VideoPlayer asset={media} label={t('templates.preview.video')} />}
          <AppText color={colors.onPrimary} style={styles.body}>
            {segments.length === 0 && t('templates.preview.placeholder')}
            {segments.map(({ kind, text }, index) =>
              kind === 'text' ? (
                text
              ) : (
                <AppText key={index} color={colors.onPrimary} style={styles[kind]}>
                  {text}
                </AppText>
              ),
            )}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color={colors.textSecondary} style={styles.caption}>
        {joinDetails(
          t(`templates.channel.${channel}`),
          hasVariables && t('templates.preview.caption'),
        )}
        {media && channel !== 'chat' && `\n${t('templates.preview.videoLink')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignItems: 'flex-end',
    gap: 6,
    padding: spacing.md,
    borderRadius: radii.bar,
    backgroundColor: colors.column,
  },
  column: { width: '100%', maxWidth: MAX_BUBBLE_WIDTH, alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderBottomRightRadius: 6,
    backgroundColor: colors.primary,
  },
  withVideo: { width: '100%' },
  body: { paddingHorizontal: 10, paddingVertical: 6 },
  variable: { fontFamily: fonts.semibold },
  unknownVariable: { color: tones.red.text, backgroundColor: tones.red.tint },
  caption: { textAlign: 'right' },
});
