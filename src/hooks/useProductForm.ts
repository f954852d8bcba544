import { SHAPES, TEXT_LIMITS } from '@homebaker/domain';
import type { ManagedProduct } from '@homebaker/domain/contract';
import { drawingFromCode } from '@homebaker/domain/drawing';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { showFieldErrors, textField } from '../helpers/forms';
import { mergeEdits, splitList } from '../helpers/operatorForms';
import { showAlert } from '../services/alerts';
import { operatorMarketApi } from '../stores/operatorMarketApi';
import { useAction } from './useAction';

export type ProductDraft = Omit<ManagedProduct, 'id' | 'version' | 'flavours' | 'unit'> & {
  flavours: string;
  unit: string;
};

const schema = object({
  name: textField(TEXT_LIMITS.name, 'Enter the product’s name.'),
  description: textField(TEXT_LIMITS.note, 'Describe it in a sentence or two.'),
});

const BLANK: ProductDraft = {
  category: 'cake',
  name: '',
  description: '',
  occasions: [],
  flavours: '',
  shapes: [...SHAPES],
  egglessPossible: false,
  unit: '',
  allergens: ['gluten', 'eggs', 'milk'],
  drawing: drawingFromCode('cake_round_1_smooth_ivory_swirls_0'),
  photos: [],
  active: true,
};

function draftOf(product: ManagedProduct | undefined): ProductDraft {
  if (!product) {
    return BLANK;
  }
  const { id: _id, version: _version, flavours, unit, ...rest } = product;
  return { ...rest, flavours: flavours.join(', '), unit: unit ?? '' };
}

/** `latest` follows the server, while the form stays on the version that it opened until told to take in the rest. */
export function useProductForm(latest: ManagedProduct | undefined) {
  const [opened, setOpened] = useState(latest);
  const [add, added] = operatorMarketApi.useAddProductMutation();
  const [edit, edited] = operatorMarketApi.useEditProductMutation();
  const form = useForm<ProductDraft>({
    resolver: yupResolver(schema) as never,
    defaultValues: draftOf(opened),
  });
  const save = useAction(
    async ({ photos, flavours, ...rest }: ProductDraft) => {
      const body = { ...rest, flavours: splitList(flavours), photoIds: photos.map(photo => photo.id) };
      await (
        opened
          ? edit({ params: { id: opened.id }, body: { ...body, version: opened.version } })
          : add({ body })
      ).unwrap();
      showAlert({ tone: 'good', title: `${body.name} is saved` });
    },
    failure => showFieldErrors(form, failure),
  );
  const isSaved = added.isSuccess || edited.isSuccess;
  return {
    form,
    busy: save.busy,
    isSaved,
    submit: form.handleSubmit(values => save.run(values)),
    isStale: latest?.version !== opened?.version && !save.busy && !isSaved,
    takeInChanges(): void {
      form.reset(mergeEdits(draftOf(opened), form.getValues(), draftOf(latest)), { keepDefaultValues: true });
      setOpened(latest);
    },
  };
}
