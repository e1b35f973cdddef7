import { useForm, useStore } from '@tanstack/react-form';
import { useEffect, useState } from 'react';

import { fieldMessages } from '../../../../core/schemas/fields';
import { clearDraft, readDraft, saveDraft } from '../../../stores/drafts';

/**
 * A TanStack form checked by the schema that the server uses, plus `fieldErrors` and `formError`.
 * `toInput` turns the form's values into the request, and `fieldNames` leads its errors back.
 */
export function useSchemaForm({
  schema,
  defaultValues,
  draftKey,
  toInput = (values) => values,
  fieldNames = {},
  onSubmit,
}) {
  const [initial] = useState(() => ({ ...defaultValues, ...(draftKey && readDraft(draftKey)) }));
  const [refusal, setRefusal] = useState(null);
  const check = (values) => schema.safeParse(toInput(values));

  const form = useForm({
    defaultValues: initial,
    async onSubmit({ value }) {
      setRefusal(null);
      const { success, data } = check(value);
      if (!success) return;
      try {
        await onSubmit(data);
        if (draftKey) clearDraft(draftKey);
      } catch (error) {
        setRefusal({ error, values: value });
      }
    },
  });
  const values = useStore(form.store, (state) => state.values);
  const wasTried = useStore(form.store, (state) => state.submissionAttempts > 0);

  useEffect(() => {
    if (draftKey && values !== initial) saveDraft(draftKey, values);
  }, [draftKey, values, initial]);

  // The server's refusal holds only until something is changed.
  const refused = refusal?.values === values ? refusal.error : null;
  const invalid = wasTried && check(values).error;
  const messages = invalid ? fieldMessages(invalid) : (refused?.fields ?? {});
  const fieldErrors = Object.fromEntries(
    Object.entries(messages).map(([name, message]) => [fieldNames[name] ?? name, message])
  );
  const names = Object.keys(fieldErrors);
  const withoutField = fieldErrors[names.find((name) => !(name in values))];
  const formError =
    withoutField ?? (names.length > 0 ? 'Check the marked fields.' : refused?.message);

  return Object.assign(Object.create(form), { fieldErrors, formError });
}
