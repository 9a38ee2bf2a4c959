import { type ReactElement, useState } from 'react';

import { SearchField } from './SearchField';

interface SheetSearchFieldProps {
  label: string;
  onQueryChange: (query: string) => void;
}

/** Holds the text inside the sheet's portal: a value passed in arrives late and moves the caret. */
export function SheetSearchField({ label, onQueryChange }: SheetSearchFieldProps): ReactElement {
  const [text, setText] = useState('');
  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onQueryChange(newText);
      }}
    />
  );
}
