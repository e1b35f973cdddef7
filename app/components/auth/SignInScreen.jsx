import { useState } from 'react';

import { ACCOUNT_LIMITS, signInInput, signUpInput } from '../../../core/schemas/account';
import { signIn, signUp } from '../../api/account';
import Button from '../common/Button';
import Screen from '../common/Screen';
import Text from '../common/Text';
import Wordmark from '../common/Wordmark';
import SubmitButton from '../common/form/SubmitButton';
import TextField from '../common/form/TextField';
import { useSchemaForm } from '../common/form/useSchemaForm';

const RETURNING = {
  title: 'Sign in',
  headline: 'Welcome back',
  schema: signInInput,
  submit: signIn,
  password: { autoComplete: 'current-password' },
  switchLabel: 'New here? Create an account',
};
const NEW = {
  title: 'Create account',
  headline: 'Find your travel company',
  schema: signUpInput,
  submit: signUp,
  password: {
    autoComplete: 'new-password',
    placeholder: `At least ${ACCOUNT_LIMITS.minPassword} characters`,
  },
  switchLabel: 'I already have an account',
};

export default function SignInScreen() {
  const [mode, setMode] = useState(RETURNING);
  const [defaultValues, setDefaultValues] = useState({ email: '', password: '' });

  function switchMode(typed) {
    setDefaultValues(typed);
    setMode(mode === NEW ? RETURNING : NEW);
  }

  return (
    <Screen title={mode.title}>
      <Wordmark />
      <Text variant="headline">{mode.headline}</Text>
      <Credentials
        key={mode.title}
        mode={mode}
        defaultValues={defaultValues}
        onSwitch={switchMode}
      />
    </Screen>
  );
}

function Credentials({ mode, defaultValues, onSwitch }) {
  const form = useSchemaForm({ schema: mode.schema, defaultValues, onSubmit: mode.submit });
  return (
    <>
      <TextField
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={() => form.handleSubmit()}
        {...mode.password}
      />
      {mode === NEW && (
        <Text variant="secondary">
          You must be 18 or older. By creating an account you confirm that you are, and accept the
          community terms: be yourself, treat others with respect, and post nothing unlawful,
          hateful or misleading.
        </Text>
      )}
      <SubmitButton form={form} label={mode.title} />
      <Button variant="link" label={mode.switchLabel} onPress={() => onSwitch(form.state.values)} />
    </>
  );
}
