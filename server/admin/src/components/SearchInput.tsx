import {TextInput} from '@mantine/core';
import {useDebouncedCallback} from '@mantine/hooks';
import {IconSearch} from '@tabler/icons-react';
import {useState} from 'react';

const DEBOUNCE_MS = 300;

interface SearchInputProps {
  label: string;
  value?: string;
  /** Called when typing pauses. */
  onSearch: (text: string) => void;
}

export function SearchInput({label, value = '', onSearch}: SearchInputProps) {
  // Null while the field is not being edited, so that it follows `value`.
  const [typedText, setTypedText] = useState<string | null>(null);
  const debouncedSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<IconSearch size={16} />}
      flex="1 1 200px"
      maxLength={254}
      value={typedText ?? value}
      onChange={({target}) => {
        setTypedText(target.value);
        debouncedSearch(target.value.trim());
      }}
      onBlur={() => {
        debouncedSearch.flush();
        setTypedText(null);
      }}
    />
  );
}
