import type { TemplatePreview } from '@slatebook/contracts';
import { colors, radii, spacing, tones } from '@slatebook/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components';
import { VideoPlayer } from '../../media/VideoPlayer';
import { TemplateApprovalPill } from '../../templates/components/TemplateApprovalPill';
import { fillSegments, type TypedValues } from '../template-values';

interface TemplateCardProps {
  preview: TemplatePreview;
  values: TypedValues;
  children: ReactNode;
}

/** The selected template as the contact will receive it, with the filled-in values marked. */
export function TemplateCard({
  preview: { template, segments },
  values,
  children,
}: TemplateCardProps) {
  const { t } = useTranslation();
  return (
    <View testID="selected-template" style={styles.card}>
      {template.media && <VideoPlayer asset={template.media} label={template.name} />}
      <View style={styles.details}>
        <View style={styles.titleLine}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {template.name}
          </AppText>
          <TemplateApprovalPill approval={template.approval} />
        </View>
        <AppText>
          {fillSegments(segments, values).map(({ text, variable, isMissing }, index) =>
            variable ? (
              <AppText
                key={index}
                variant="bodyStrong"
                style={isMissing ? styles.missing : styles.filled}
              >
                {isMissing ? t(`templates.variables.${variable}`) : text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: 10,
    borderWidth: 2,
    borderColor: colors.primary,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  details: { gap: spacing.sm, padding: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  filled: { color: colors.primary },
  missing: { color: tones.amber.text, backgroundColor: tones.amber.tint },
});
