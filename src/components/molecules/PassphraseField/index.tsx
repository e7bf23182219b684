import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';

import { IconButton } from '@/components/atoms';

import { FormTextField } from '../FormTextField';

export function PassphraseField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
) {
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormTextField
      {...props}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      secureTextEntry={isHidden}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isHidden ? Eye : EyeOff}
          iconSize={20}
          label={isHidden ? 'Show the text' : 'Hide the text'}
          onPress={() => setIsHidden(!isHidden)}
          tone="mutedText"
        />
      }
    />
  );
}
