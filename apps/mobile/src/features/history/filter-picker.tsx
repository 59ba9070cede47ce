import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Dialog, Icon, Row, SearchField, Text } from '../../ui';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;
/** The dialog is not virtualized; search reaches the remaining options. */
const MAX_RENDERED_OPTION_COUNT = 40;

export interface FilterOption {
  value: string | null;
  label: string;
}

interface FilterPickerProps {
  title: string;
  /** The option whose value is null disables the filter. */
  options: FilterOption[];
  value: string | null;
  onChange: (value: string | null) => void;
}

function FilterDialog({
  title,
  options,
  value,
  onChange,
  onDismiss,
}: FilterPickerProps & { onDismiss: () => void }): ReactElement {
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const matches = options.filter(({ label }) => label.toLowerCase().includes(normalizedQuery));
  const hiddenCount = matches.length - MAX_RENDERED_OPTION_COUNT;

  return (
    <Dialog
      visible
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="neutral" label="Cancel" onPress={onDismiss} />}
    >
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField label="Search" value={query} onChangeText={setQuery} />
      )}
      <View role="radiogroup" aria-label={title}>
        {matches.slice(0, MAX_RENDERED_OPTION_COUNT).map((option) => (
          <Row
            key={JSON.stringify(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            titleColor={option.value === value ? 'accent' : 'ink'}
            trailing={option.value === value && <Icon name="check" color="accent" />}
            onPress={() => {
              onDismiss();
              onChange(option.value);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <Text variant="secondary">Nothing in your history matches.</Text>}
      {hiddenCount > 0 && <Text variant="secondary">Search to find {hiddenCount} more.</Text>}
    </Dialog>
  );
}

export function FilterPicker(props: FilterPickerProps): ReactElement {
  const { title, options, value } = props;
  const [isOpen, setIsOpen] = useState(false);
  const label = options.find((option) => option.value === value)?.label ?? title;
  return (
    <>
      <Chip
        label={label}
        aria-label={`${title}: ${label}`}
        selected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
        style={styles.chip}
      />
      {isOpen && <FilterDialog {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1 },
});
