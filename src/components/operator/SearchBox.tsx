import { TEXT_LIMITS } from '@homebaker/domain';
import { useEffect, useState } from 'react';
import { TextField } from '../ui/TextField';

const PAUSE_MS = 300;

interface Props {
  label: string;
  initial?: string;
  onSearch(text: string): void;
}

/** Searches once typing pauses. */
export function SearchBox({ label, initial = '', onSearch }: Props) {
  const [typed, setTyped] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => onSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed, onSearch]);
  return (
    <TextField
      hideLabel
      label={label}
      placeholder={label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={TEXT_LIMITS.search}
      value={typed}
      onChangeText={setTyped}
    />
  );
}
