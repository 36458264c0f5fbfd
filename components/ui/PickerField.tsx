import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { t } from '@/lib/domain/language';
import { space } from '@/theme';

import { ChooserField, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Divider } from './Layout';
import { ListRow } from './List';
import { type PickerOption, searchOptions } from './search-options';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

export type { PickerOption };

interface PickerFieldProps<Value extends string> extends FieldProps {
  options: readonly PickerOption<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  placeholder?: string;
}

/** A list that fits on the screen is quicker to read than to search. */
const SEARCH_FROM = 9;

function OptionList<Value extends string>({
  options,
  value,
  onChange,
  testID,
}: Omit<PickerFieldProps<Value>, 'label'>): ReactNode {
  const [query, setQuery] = useState('');
  const searchable = options.length >= SEARCH_FROM;
  const matches = searchOptions(options, query);
  const current = searchable && query === '' ? options.find((option) => option.value === value) : undefined;
  return (
    <>
      {searchable && (
        <TextField
          label={t('Search')}
          hideLabel
          placeholder={t('Search')}
          keypad="search"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => query !== '' && matches[0] && onChange(matches[0].value)}
          testID={testID && `${testID}-search`}
        />
      )}
      <FlatList
        data={current ? [current, ...matches.filter((option) => option !== current)] : matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        style={searchable && styles.steady}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="inkMuted" align="center" style={styles.empty}>
            {t('Nothing matches. Check the spelling, or try fewer letters.')}
          </Text>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.detail}
            aria-label={item.value === value ? t('{option}, chosen', { option: item.label }) : undefined}
            trailing={item.value === value && <Icon name="check" color="sageText" />}
            onPress={() => onChange(item.value)}
            testID={testID && `${testID}-${item.value}`}
          />
        )}
      />
    </>
  );
}

/** One of many, chosen in a sheet with a search box. */
export function PickerField<Value extends string>({
  options,
  value,
  onChange,
  placeholder = t('Choose'),
  ...field
}: PickerFieldProps<Value>): ReactNode {
  const [open, setOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? (value || placeholder);
  const choose = (chosen: Value): void => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <ChooserField {...field} text={text} icon="expand-more" onPress={() => setOpen(true)}>
      {open && (
        <Sheet title={field.label} scroll={false} onClose={() => setOpen(false)}>
          <OptionList options={options} value={value} onChange={choose} testID={field.testID} />
        </Sheet>
      )}
    </ChooserField>
  );
}

const styles = StyleSheet.create({
  // The sheet would otherwise change height with each letter typed.
  steady: { flexBasis: 440 },
  empty: { padding: space.xl },
});
