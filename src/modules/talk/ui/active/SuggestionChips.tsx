import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, IconButton } from '@/components';
import { playAudio } from '@/lib/audio';
import { useServices } from '@/lib/services';
import { updateSettings, useSettings } from '@/lib/settings';
import { joinTokens } from '@/lib/text-token';

import type { Suggestion } from '../../logic/types';

const MAXIMUM_LABEL_LENGTH = 10;

function createLabel({ tokens }: Suggestion): string {
  const text = joinTokens(tokens);
  return text.length > MAXIMUM_LABEL_LENGTH ? `${text.slice(0, MAXIMUM_LABEL_LENGTH - 1)}…` : text;
}

interface SuggestionChipsProps {
  suggestions: Suggestion[];
  selectedSuggestion: Suggestion | null;
  onSelect: (suggestion: Suggestion | null) => void;
}

/** A tap plays a suggestion and selects it. The row can be hidden, to answer without help. */
export function SuggestionChips({
  suggestions,
  selectedSuggestion,
  onSelect,
}: SuggestionChipsProps) {
  const { t } = useTranslation();
  const services = useServices();
  const areShown = useSettings((settings) => settings.areSuggestionsShown);

  function selectSuggestion(suggestion: Suggestion): void {
    onSelect(suggestion);
    void playAudio(services, { uri: suggestion.audioUrl });
  }

  function hideSuggestions(): void {
    onSelect(null);
    updateSettings({ areSuggestionsShown: false });
  }

  if (!areShown) {
    return (
      <ChipRow>
        <Chip
          icon="eye"
          label={t('talk.showSuggestions')}
          onPress={() => updateSettings({ areSuggestionsShown: true })}
          testID="show-suggestions"
        />
      </ChipRow>
    );
  }
  return (
    <ChipRow>
      <IconButton
        icon="eye-off"
        iconSize={18}
        variant="plain"
        label={t('talk.hideSuggestions')}
        onPress={hideSuggestions}
        testID="hide-suggestions"
      />
      {suggestions.map((suggestion, index) => (
        <Chip
          key={suggestion.audioUrl}
          label={createLabel(suggestion)}
          isSelected={suggestion === selectedSuggestion}
          onPress={() => selectSuggestion(suggestion)}
          testID={`suggestion-${index}`}
        />
      ))}
    </ChipRow>
  );
}
