import OptionGroup from './OptionGroup';
import { useFormValue } from './useFormValue';

export default function ChipsField({ form, name, ...group }) {
  const { value, error, setValue } = useFormValue(form, name);
  const isChosen = (id) => value.includes(id);
  const toggle = (id) =>
    setValue(isChosen(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <OptionGroup role="checkbox" error={error} isChosen={isChosen} onPress={toggle} {...group} />
  );
}
