import { MEMBER_LIMITS } from '@local-experiences/domain';
import { useState } from 'react';
import Button from '../components/ui/Button';
import Field from '../components/ui/Field';
import FormPage from '../components/ui/FormPage';
import TextField from '../components/ui/TextField';
import { useSignIn } from '../hooks/useAccount';
import useGoBack from '../hooks/useGoBack';

export default function SignInScreen() {
  const [isNew, setNew] = useState(false);
  const [form, setForm] = useState({ email: '', password: '', displayName: '' });
  const { mutate: signIn, reset, isPending, problem, fieldProblems } = useSignIn();
  const handleBack = useGoBack();
  const { email, password } = form;
  const handleSubmit = () =>
    isPending || signIn(isNew ? form : { email, password }, { onSuccess: handleBack });
  const handleSwitch = () => {
    setNew(!isNew);
    reset();
  };
  const field = (name) => ({
    value: form[name],
    error: fieldProblems[name],
    onChange: (text) => setForm((before) => ({ ...before, [name]: text })),
    onSubmitEditing: handleSubmit,
  });
  const action = isNew ? 'Create account' : 'Sign in';
  return (
    <FormPage title={action} onBack={handleBack}>
      {isNew && (
        <TextField
          label="Display name"
          hint="Shown on collections that you share"
          autoComplete="name"
          maxLength={MEMBER_LIMITS.displayName}
          {...field('displayName')}
        />
      )}
      <TextField
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...field('email')}
      />
      <TextField
        secureTextEntry
        label="Password"
        hint={
          isNew
            ? `At least ${MEMBER_LIMITS.passwordMin} characters`
            : 'Forgotten it? Ask whoever runs this service to reset it.'
        }
        autoComplete={isNew ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        {...field('password')}
      />
      {problem && <Field error={problem} />}
      <Button label={action} isBusy={isPending} onPress={handleSubmit} />
      <Button
        variant="plain"
        label={isNew ? 'I have an account' : 'New here? Create an account'}
        onPress={handleSwitch}
      />
    </FormPage>
  );
}
