import { useState } from 'react';
import uuid from 'react-native-uuid';

import { ACTIVITY_TYPES, activityInput } from '../../../core/schemas/activity';
import { useCreateActivity } from '../../api/activities';
import { kindStyles } from '../../theme';
import { useSignInGate } from '../auth/useSignInGate';
import Screen from '../common/Screen';
import ChoiceField from '../common/form/ChoiceField';
import DateTimeField from '../common/form/DateTimeField';
import PlaceField from '../common/form/PlaceField';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import { useSchemaForm } from '../common/form/useSchemaForm';

const TYPES = ACTIVITY_TYPES.map((id) => ({ id, ...kindStyles[id] }));
const VISIBILITIES = [
  { id: 'public', label: 'Anyone' },
  { id: 'invite', label: 'People I invite by link' },
];

// The id is kept with the draft, so sending again after a lost answer creates nothing twice.
const blankActivity = () => ({
  clientId: uuid.v4(),
  type: 'hangout',
  title: '',
  description: '',
  place: null,
  start: '',
  end: '',
  capacity: '6',
  visibility: 'public',
});

const toInput = ({ place, capacity, ...values }) => ({
  ...values,
  placeId: place?.id,
  capacity: Number(capacity),
});

export default function CreateActivityScreen({ navigation }) {
  const gate = useSignInGate();
  const create = useCreateActivity();
  const [defaultValues] = useState(blankActivity);
  const form = useSchemaForm({
    schema: activityInput,
    defaultValues,
    draftKey: 'activity',
    toInput,
    fieldNames: { placeId: 'place' },
    onSubmit: async (input) => {
      const created = await gate(() => create.mutateAsync(input));
      if (!created) throw new Error('Sign in to create this activity.');
      navigation.replace('Activity', { id: created.id });
    },
  });

  return (
    <Screen title="New activity" footer={<SubmitButton form={form} label="Create activity" />}>
      <ChoiceField form={form} name="type" label="Type" options={TYPES} />
      <TextField form={form} name="title" label="Title" placeholder="Sunset picnic by the river" />
      <TextField
        form={form}
        name="description"
        label="Description"
        placeholder="The plan, where to meet and what to bring"
        multiline
      />
      <PlaceField form={form} name="place" label="City" />
      <DateTimeField form={form} name="start" label="Starts (local time)" />
      <DateTimeField form={form} name="end" label="Ends (local time)" />
      <TextField form={form} name="capacity" label="Group size, you included" inputMode="numeric" />
      <ChoiceField form={form} name="visibility" label="Who can join" options={VISIBILITIES} />
    </Screen>
  );
}
