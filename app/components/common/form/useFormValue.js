import { useStore } from '@tanstack/react-form';

export function useFormValue(form, name) {
  const value = useStore(form.store, (state) => state.values[name]);
  return {
    value,
    error: form.fieldErrors[name],
    setValue: (next) => form.setFieldValue(name, next),
  };
}
