import OptionGroup from './OptionGroup';
import { useFormValue } from './useFormValue';

export default function ChoiceField({ form, name, ...group }) {
  const { value, error, setValue } = useFormValue(form, name);
  return (
    <OptionGroup
      role="radio"
      error={error}
      isChosen={(id) => id === value}
      onPress={setValue}
      {...group}
    />
  );
}
