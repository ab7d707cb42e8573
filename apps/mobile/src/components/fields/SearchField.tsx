import { colors, spacing } from '@slatebook/design-tokens';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_FONT_SCALE } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { fieldStyles } from './Field';

const SEARCH_DELAY_MS = 200;

interface SearchFieldProps {
  placeholder: string;
  initialValue?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Called with the trimmed text once typing pauses. */
  onSearch(text: string): void;
}

/** Keeps the typed text in its own state, so a keystroke renders no list row. */
export function SearchField({
  placeholder,
  initialValue = '',
  autoFocus,
  style,
  onSearch,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [isFocused, setIsFocused] = useState(false);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  function changeText(nextText: string): void {
    setText(nextText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => onSearch(nextText.trim()), nextText ? SEARCH_DELAY_MS : 0);
  }

  return (
    <View style={[fieldStyles.box, isFocused && fieldStyles.focused, style]}>
      <Icon icon={Search} size={18} color={colors.textCaption} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textCaption}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={200}
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={fieldStyles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          label={t('common.actions.clearSearch')}
          variant="plain"
          onPress={() => changeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -spacing.md },
});
