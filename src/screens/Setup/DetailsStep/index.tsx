import type { StepProps } from '../steps';

import { Keyboard } from 'react-native';

import { Button } from '@/components/atoms';
import { FormTextField } from '@/components/molecules';
import { ScreenIntro } from '@/components/organisms/access/ScreenIntro';
import { ScreenLayout } from '@/components/templates';

import { formatStepTitle } from '../steps';

const INTROS = {
  kiosk: {
    message: 'The name appears on the clock and on QR cards.',
    title: 'What’s your workplace called?',
  },
  personal: {
    message: 'Your name appears on the hours that you share.',
    title: 'Who is this clock for?',
  },
};

export function DetailsStep({
  draft: { form, mode },
  navigation,
  route,
}: StepProps) {
  const { control, handleSubmit } = form;
  const submitDetails = handleSubmit(() => {
    Keyboard.dismiss();
    navigation.navigate('AdminPin');
  });

  return (
    <ScreenLayout
      footer={<Button label="Continue" onPress={submitDetails} />}
      title={formatStepTitle(route.name, mode)}
    >
      <ScreenIntro {...INTROS[mode]} />
      {mode === 'personal' && (
        <>
          <FormTextField
            autoCapitalize="words"
            autoComplete="name"
            autoCorrect={false}
            control={control}
            label="Your name"
            name="name"
          />
          <FormTextField
            autoCapitalize="characters"
            autoCorrect={false}
            control={control}
            hint="Use your payroll number if you have one."
            label="Employee code"
            name="code"
          />
        </>
      )}
      <FormTextField
        autoCapitalize="words"
        control={control}
        label="Workplace name (optional)"
        name="workplaceName"
        onSubmitEditing={() => submitDetails()}
      />
    </ScreenLayout>
  );
}
