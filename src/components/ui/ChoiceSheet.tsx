import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import type { Option } from './options';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export interface ChoiceOptions<Value> {
  title: string;
  message?: string;
  options: readonly Option<Value>[];
  /** When given, even as null, the options are radio buttons; otherwise they are actions. */
  selectedValue?: Value | null;
  isSearchable?: boolean;
}

interface ChoiceSheetProps<Value> extends ChoiceOptions<Value> {
  onClose: (value: Value | null) => void;
}

function normalizeSearchText(text: string): string {
  return text.toLowerCase().replace(/[\s.'’]/g, '');
}

/** An exact value, such as a state's postal code, ranks before matches within labels. */
function filterOptions<Value>(options: readonly Option<Value>[], query: string): Option<Value>[] {
  const searchText = normalizeSearchText(query);
  const valueMatches = options.filter(
    ({ value }) => normalizeSearchText(String(value)) === searchText
  );
  const labelMatches = options.filter(({ label }) =>
    normalizeSearchText(label).includes(searchText)
  );
  return [...new Set([...valueMatches, ...labelMatches])];
}

export function ChoiceSheet<Value>({
  title,
  message,
  options,
  selectedValue,
  isSearchable,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  const [query, setQuery] = useState('');
  const matchingOptions = filterOptions(options, query);
  const searchField = isSearchable && (
    <TextField
      label="Search"
      placeholder="Type a name"
      autoCorrect={false}
      value={query}
      onChangeText={setQuery}
    />
  );
  return (
    <Sheet title={title} searchField={searchField} onDismiss={() => onClose(null)}>
      {message && <AppText variant="secondary">{message}</AppText>}
      <View style={styles.options}>
        {matchingOptions.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={selectedValue === undefined ? undefined : option.value === selectedValue}
            onPress={() => onClose(option.value)}
          />
        ))}
        {matchingOptions.length === 0 && (
          <EmptyState
            image="magnify"
            title="No match"
            message="Check the spelling, or type fewer letters."
          />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
