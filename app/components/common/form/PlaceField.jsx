import { useState } from 'react';

import { useFormValue } from './useFormValue';
import PlaceSheet from '../PlaceSheet';
import ValueRow from '../ValueRow';
import { placeLabel } from '../placeLabel';

export default function PlaceField({ form, name, label, kinds }) {
  const { value, error, setValue } = useFormValue(form, name);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ValueRow
        label={label}
        value={placeLabel(value)}
        error={error}
        onPress={() => setOpen(true)}
      />
      <PlaceSheet
        visible={isOpen}
        title={label}
        kinds={kinds}
        onChoose={setValue}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
