import { readText, TEXT_LIMITS } from '@homebaker/domain';
import type { Photo } from '@homebaker/domain/contract';
import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { isRetryable } from '../helpers/failure';
import { draftChanged, draftSent, selectMessageDraft, type MessageDraft } from '../stores/messageDrafts';
import { useSendOrderMessageMutation } from '../stores/messagesApi';
import { useAction } from './useAction';
import { usePhotoUploads, type PhotoUploads } from './usePhotoUploads';
import { useAppDispatch, useAppSelector } from './useStore';

const MOST_PHOTOS = 5;

interface Composer extends MessageDraft {
  picker: PhotoUploads;
  error?: string;
  canSend: boolean;
  isSending: boolean;
  setText(text: string): void;
  setPhotos(photos: Photo[]): void;
  send(): void;
}

export function useMessageComposer(orderId: string): Composer {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state => selectMessageDraft(state, orderId));
  const [refusal, setRefusal] = useState<string>();
  const [post] = useSendOrderMessageMutation();
  // Kept until the draft changes, so that sending again after a lost reply adds no second message.
  const key = useRef(nanoid());

  function change(part: Partial<MessageDraft>): void {
    key.current = nanoid();
    setRefusal(undefined);
    dispatch(draftChanged({ key: orderId, ...part }));
  }
  const setPhotos = (photos: Photo[]): void => change({ photos });
  const picker = usePhotoUploads({ value: draft.photos, onChange: setPhotos, max: MOST_PHOTOS });

  const sending = useAction(
    async (sent: MessageDraft, idempotencyKey: string) => {
      const photoIds = sent.photos.map(photo => photo.id);
      await post({ params: { id: orderId }, body: { text: sent.text, photoIds, idempotencyKey } }).unwrap();
      key.current = nanoid();
      dispatch(draftSent({ key: orderId, ...sent }));
    },
    failure => {
      setRefusal(isRetryable(failure) ? undefined : failure.message);
      return !isRetryable(failure);
    },
  );

  const reading = readText(draft.text, TEXT_LIMITS.message);
  return {
    ...draft,
    picker,
    error: reading.ok ? refusal : reading.message,
    canSend: reading.ok && picker.uploads.length === 0 && (reading.value !== '' || draft.photos.length > 0),
    isSending: sending.busy,
    setText: text => change({ text }),
    setPhotos,
    send: () => void sending.run(draft, key.current),
  };
}
