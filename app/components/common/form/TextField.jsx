import { useFormValue } from './useFormValue';
import Input from '../Input';

export default function TextField({ form, name, ...props }) {
  const { value, error, setValue } = useFormValue(form, name);
  return <Input value={String(value ?? '')} error={error} onChangeText={setValue} {...props} />;
}
