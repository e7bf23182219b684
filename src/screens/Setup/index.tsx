import type { ScreenProps } from '@/navigation/types';
import type { StepRoutes } from './steps';

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSetupDraft } from '@/hooks/setup/useSetupDraft';
import { useScreenOptions } from '@/navigation/useScreenOptions';

import { AdminPinStep } from './AdminPinStep';
import { DetailsStep } from './DetailsStep';
import { FaceStep } from './FaceStep';
import { ModeStep } from './ModeStep';
import { PunchPinStep } from './PunchPinStep';
import { RecoveryStep } from './RecoveryStep';

const StepStack = createNativeStackNavigator<StepRoutes>();

/** The steps are a nested stack: the system's back gesture goes one step back, and the draft unmounts with them. */
export function SetupScreen({ navigation }: ScreenProps<'Setup'>) {
  const draft = useSetupDraft();
  const screenOptions = useScreenOptions();
  const openRestore = () => navigation.navigate('SetupRestore');

  function clearWriteError() {
    if (draft.mutation.isError) {
      draft.mutation.reset();
    }
  }

  return (
    <StepStack.Navigator
      screenListeners={{ focus: clearWriteError }}
      screenOptions={screenOptions}
    >
      <StepStack.Screen name="Mode">
        {(props) => (
          <ModeStep {...props} draft={draft} onRestore={openRestore} />
        )}
      </StepStack.Screen>
      <StepStack.Screen name="Details">
        {(props) => <DetailsStep {...props} draft={draft} />}
      </StepStack.Screen>
      <StepStack.Screen name="AdminPin">
        {(props) => <AdminPinStep {...props} draft={draft} />}
      </StepStack.Screen>
      <StepStack.Screen name="PunchPin">
        {(props) => <PunchPinStep {...props} draft={draft} />}
      </StepStack.Screen>
      <StepStack.Screen name="Face">
        {(props) => <FaceStep {...props} draft={draft} />}
      </StepStack.Screen>
      <StepStack.Screen name="Recovery">
        {(props) => <RecoveryStep {...props} draft={draft} />}
      </StepStack.Screen>
    </StepStack.Navigator>
  );
}
