import type { TemplateOptions, TemplateVariable } from '@slatebook/contracts';
import { spacing, tones } from '@slatebook/design-tokens';
import { useRef, useState } from 'react';
import { useController, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipGroup, ChipRow, TextField } from '../../../components';
import { useIsWide } from '../../../hooks/useLayout';
import { usePlatformServices } from '../../../services/platform-services';
import { countCharacters, insertVariable, type TextSelection } from '../template-body';
import { getBodyError, type TemplateFormValues } from '../template-form';

/** Above every channel's limit, so that a long paste is reported instead of truncated. */
const MAX_INPUT_LENGTH = 30_000;

interface TemplateBodyFieldProps {
  form: UseFormReturn<TemplateFormValues>;
  options: TemplateOptions;
}

export function TemplateBodyField({ form, options }: TemplateBodyFieldProps) {
  const { t } = useTranslation();
  const locale = usePlatformServices().device.getLocale();
  const isWide = useIsWide();
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const channel = useWatch({ control: form.control, name: 'channel' });
  const selectionRef = useRef<TextSelection>(null);
  // Set only after an insertion: a permanently controlled selection makes the cursor jump.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  const body = field.value;
  const length = countCharacters(body);
  const maxLength = options.maxBodyLengths[channel];
  const isTooLong = length > maxLength;
  // A brace error waits for Save, because a placeholder is unbalanced while it is being typed.
  const error = isTooLong ? getBodyError({ body, channel }, options) : fieldState.error?.message;
  const ChipContainer = isWide ? ChipGroup : ChipRow;

  function insertAtCursor(name: TemplateVariable['name']): void {
    const selection = selectionRef.current ?? { start: body.length, end: body.length };
    const result = insertVariable(body, selection, name);
    selectionRef.current = { start: result.cursorIndex, end: result.cursorIndex };
    field.onChange(result.body);
    setForcedSelection(selectionRef.current);
    form.setFocus('body');
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={field.ref}
        label={t('templates.editor.body')}
        placeholder={t('templates.editor.bodyPlaceholder')}
        multiline
        maxLength={MAX_INPUT_LENGTH}
        value={body}
        selection={forcedSelection}
        error={error}
        onChangeText={(text) => {
          setForcedSelection(undefined);
          field.onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
        onBlur={field.onBlur}
        style={styles.input}
      />
      <View style={styles.captions}>
        <AppText variant="caption">{t('templates.editor.insertHint')}</AppText>
        <AppText variant="caption" color={isTooLong ? tones.red.text : undefined}>
          {t('templates.editor.characterCount', {
            length: length.toLocaleString(locale),
            maxLength: maxLength.toLocaleString(locale),
          })}
        </AppText>
      </View>
      <View style={!isWide && styles.fullBleed}>
        <ChipContainer>
          {options.variables.map(({ name }) => {
            const label = t(`templates.variables.${name}`);
            return (
              <Chip
                key={name}
                label={label}
                aria-label={t('templates.editor.insertVariable', { label })}
                onPress={() => insertAtCursor(name)}
              />
            );
          })}
        </ChipContainer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  // The input scrolls beyond this height, which keeps the chips near the keyboard.
  input: { minHeight: 124, maxHeight: 220 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  fullBleed: { marginHorizontal: -spacing.gutter },
});
