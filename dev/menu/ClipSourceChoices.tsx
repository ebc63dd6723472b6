import { TextInput } from 'react-native';

import { ChoiceRow, RowGroup } from '@/components';
import { createStyles, spacing } from '@/lib/theme';

import { updateDevSettings, useDevSettings } from '../settings';

const SUGGESTION_LABELS = ['First suggestion', 'Second suggestion', 'Third suggestion'];

export function ClipSourceChoices() {
  const styles = useStyles();
  const { clipSource, clipText, suggestionIndex } = useDevSettings();

  return (
    <RowGroup title="Holding the button records" role="radiogroup">
      <ChoiceRow
        label="The microphone"
        isSelected={clipSource === 'microphone'}
        onPress={() => updateDevSettings({ clipSource: 'microphone' })}
      />
      {SUGGESTION_LABELS.map((label, index) => (
        <ChoiceRow
          key={label}
          label={label}
          detail="synthesized"
          isSelected={clipSource === 'suggestion' && suggestionIndex === index}
          onPress={() => updateDevSettings({ clipSource: 'suggestion', suggestionIndex: index })}
        />
      ))}
      <ChoiceRow
        label="The text below"
        detail="synthesized"
        isSelected={clipSource === 'text'}
        onPress={() => updateDevSettings({ clipSource: 'text' })}
      />
      <TextInput
        aria-label="Chinese text to synthesize"
        value={clipText}
        onChangeText={(text) => updateDevSettings({ clipSource: 'text', clipText: text })}
        style={styles.input}
      />
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  input: { padding: spacing.lg, fontSize: 18, color: colors.text },
}));
