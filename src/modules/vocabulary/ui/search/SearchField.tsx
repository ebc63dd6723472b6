import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Icon, IconButton, Row } from '@/components';
import {
  createStyles,
  fontFamilies,
  MINIMUM_TARGET_SIZE,
  radii,
  spacing,
  splitByScript,
  useColors,
} from '@/lib/theme';

import { MAXIMUM_QUERY_LENGTH } from '../../logic/search';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const placeholder = t('vocabulary.search.placeholder');
  // Only the placeholder picks the font: changing it while typing would end an IME composition.
  const script = splitByScript(placeholder)[0]?.script ?? 'latin';

  function clearText(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <Row gap="sm" style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        ref={inputRef}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        role="searchbox"
        aria-label={t('common.search')}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAXIMUM_QUERY_LENGTH}
        maxFontSizeMultiplier={1.3}
        style={[styles.input, { fontFamily: fontFamilies[script][400] }]}
        testID="search-input"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          variant="plain"
          label={t('vocabulary.search.clear')}
          onPress={clearText}
          testID="clear-search"
        />
      )}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  field: {
    flex: 1,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.progressFill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TARGET_SIZE,
    padding: 0,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
