import type { Template, TemplateVariable } from '@slatebook/contracts';
import { spacing } from '@slatebook/design-tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '../../../components';
import { joinDetails } from '../../../utils/text';
import { parseBody } from '../template-body';
import { TemplateApprovalPill } from './TemplateApprovalPill';
import { TemplateThumbnail } from './TemplateThumbnail';

const MAX_EXCERPT_LENGTH = 200;

interface TemplateRowProps {
  template: Template;
  variables: TemplateVariable[] | undefined;
  onPress(): void;
}

export function TemplateRow({ template, variables = [], onPress }: TemplateRowProps) {
  const { t } = useTranslation();
  const excerpt = parseBody(template.body, variables)
    .map(({ text }) => text)
    .join('')
    .replace(/\s+/g, ' ')
    .slice(0, MAX_EXCERPT_LENGTH);
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <TemplateThumbnail template={template} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {template.name}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {joinDetails(t(`templates.channel.${template.channel}`), excerpt)}
          </AppText>
        </View>
        <TemplateApprovalPill approval={template.approval} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // The pill wraps below the text in a narrow row, which `ListRow` does not do.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
