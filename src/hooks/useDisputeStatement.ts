import { TEXT_LIMITS, type ProblemTopic } from '@homebaker/domain';
import type { Photo } from '@homebaker/domain/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { showFieldErrors, textField } from '../helpers/forms';
import { showAlert } from '../services/alerts';
import { useAction } from './useAction';

const schema = object({ text: textField(TEXT_LIMITS.message, 'Tell us what happened.') });

interface Statement {
  text: string;
  photoIds: string[];
  topic?: ProblemTopic;
}

/** A buyer's report or a baker's answer. It outlives its sheet, so that closing the sheet loses nothing. */
export function useDisputeStatement(submit: (statement: Statement) => Promise<unknown>) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { text: '' } });
  const [isOpen, setOpen] = useState(false);
  const [topic, setTopic] = useState<ProblemTopic>();
  const [photos, setPhotos] = useState<Photo[]>([]);
  const [isUploading, setUploading] = useState(false);
  const send = useAction(
    form.handleSubmit(async ({ text }) => {
      await submit({ text, topic, photoIds: photos.map(photo => photo.id) });
      setOpen(false);
      setTopic(undefined);
      setPhotos([]);
      form.reset();
      showAlert({ tone: 'good', title: 'Sent', message: 'We will tell you as soon as there is a decision.' });
    }),
    failure => showFieldErrors(form, failure),
  );
  return {
    control: form.control,
    isOpen,
    setOpen,
    topic,
    setTopic,
    photos,
    setPhotos,
    isUploading,
    setUploading,
    send,
  };
}

export type DisputeStatement = ReturnType<typeof useDisputeStatement>;
