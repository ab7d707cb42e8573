import { spacing } from '@slatebook/design-tokens';
import Plus from 'lucide-react-native/icons/plus';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTagSuggestions } from '../../../api/contacts-api';
import { Chip, ChipGroup, TextField } from '../../../components';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../contact-limits';
import { addTag, hasTag, type ContactFormValues } from '../contact-values';
import { RemovableChip } from './RemovableChip';

const MAX_SUGGESTION_COUNT = 6;

interface TagsFieldProps {
  control: Control<ContactFormValues>;
}

export function TagsField({ control }: TagsFieldProps) {
  const { t } = useTranslation();
  const { field: tagsField, fieldState } = useController({ control, name: 'tags' });
  const { field: draftField } = useController({ control, name: 'tagDraft' });
  const tags = tagsField.value;
  const draft = draftField.value.trim();
  const isFull = tags.length >= MAX_TAG_COUNT;
  const knownTags = useTagSuggestions(draft).data?.tags ?? [];
  const suggestions = (draft && !hasTag(knownTags, draft) ? [draft, ...knownTags] : knownTags)
    .filter((tag) => !isFull && !hasTag(tags, tag))
    .slice(0, MAX_SUGGESTION_COUNT);

  function commitTag(tag: string): void {
    tagsField.onChange(addTag(tags, tag));
    draftField.onChange('');
  }

  return (
    <View style={styles.field}>
      <TextField
        label={t('contacts.editor.tags')}
        placeholder={t('contacts.editor.tagPlaceholder')}
        hint={isFull ? t('contacts.editor.tagLimit', { count: MAX_TAG_COUNT }) : undefined}
        error={fieldState.error?.message}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        maxLength={MAX_TAG_LENGTH}
        readOnly={isFull}
        value={draftField.value}
        onChangeText={draftField.onChange}
        onSubmitEditing={() => commitTag(draft)}
      />
      {tags.length + suggestions.length > 0 && (
        <ChipGroup>
          {tags.map((tag) => (
            <RemovableChip
              key={tag}
              label={tag}
              removeLabel={t('contacts.editor.removeTag', { tag })}
              onRemove={() => tagsField.onChange(tags.filter((other) => other !== tag))}
            />
          ))}
          {suggestions.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('contacts.editor.addTag', { tag })}
              icon={Plus}
              onPress={() => commitTag(tag)}
            />
          ))}
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
