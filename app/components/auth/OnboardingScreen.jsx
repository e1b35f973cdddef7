import { INTERESTS, TRAVEL_STYLES } from '../../../core/interests';
import { ACCOUNT_LIMITS, onboardingInput } from '../../../core/schemas/account';
import { saveProfile } from '../../api/account';
import Screen from '../common/Screen';
import Text from '../common/Text';
import ChipsField from '../common/form/ChipsField';
import ChoiceField from '../common/form/ChoiceField';
import PhotoField from '../common/form/PhotoField';
import PlaceField from '../common/form/PlaceField';
import SubmitButton from '../common/form/SubmitButton';
import SwitchField from '../common/form/SwitchField';
import TextField from '../common/form/TextField';
import { useSchemaForm } from '../common/form/useSchemaForm';

const STYLE_OPTIONS = Object.entries(TRAVEL_STYLES).map(([id, label]) => ({ id, label }));
const CITIES = ['city'];
const BLANK = {
  name: '',
  homeCity: null,
  interests: [],
  travelStyle: null,
  photoUrl: null,
  listedAsLocal: false,
};

export default function OnboardingScreen() {
  const form = useSchemaForm({
    schema: onboardingInput,
    defaultValues: BLANK,
    draftKey: 'onboarding',
    toInput: ({ homeCity, ...values }) => ({ ...values, homeCityId: homeCity?.id }),
    fieldNames: { homeCityId: 'homeCity' },
    onSubmit: saveProfile,
  });

  return (
    <Screen title="Your profile" footer={<SubmitButton form={form} label="Finish" />}>
      <Text variant="secondary">
        This is what hosts and fellow travellers see when you join them.
      </Text>
      <PhotoField form={form} name="photoUrl" label="Photo" />
      <TextField form={form} name="name" label="Name" autoComplete="name" autoCapitalize="words" />
      <PlaceField form={form} name="homeCity" label="Home city" kinds={CITIES} />
      <ChoiceField form={form} name="travelStyle" label="Travel style" options={STYLE_OPTIONS} />
      <ChipsField
        form={form}
        name="interests"
        label={`Interests (at least ${ACCOUNT_LIMITS.minInterests})`}
        options={INTERESTS}
      />
      <SwitchField form={form} name="listedAsLocal" label="List me as a local in my home city" />
    </Screen>
  );
}
