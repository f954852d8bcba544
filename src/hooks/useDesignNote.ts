import { readText, refused, TEXT_LIMITS } from '@homebaker/domain';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { useAction } from './useAction';

export interface DesignNote {
  text: string;
  error?: string;
  type(text: string): void;
  send(): void;
  busy: boolean;
}

/** A question or an answer. Its key lasts until the words change, so that Retry never writes it twice. */
export function useDesignNote(
  write: (body: { text: string; idempotencyKey: string }) => Promise<unknown>,
): DesignNote {
  const [note, setNote] = useState({ text: '', idempotencyKey: '' });
  const [error, setError] = useState<string>();
  const { run, busy } = useAction(async () => {
    const reading = note.text.trim()
      ? readText(note.text, TEXT_LIMITS.message)
      : refused('Write something first.');
    setError(reading.ok ? undefined : reading.message);
    if (reading.ok) {
      await write(note);
      setNote(current => (current === note ? { ...note, text: '' } : current));
    }
  });
  return {
    text: note.text,
    error,
    busy,
    send: run,
    type: text => setNote({ text, idempotencyKey: nanoid() }),
  };
}
