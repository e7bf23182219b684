import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteParams } from './types';

import { useNavigation } from '@react-navigation/native';

export const useAppNavigation = useNavigation<
  NativeStackNavigationProp<RouteParams>
>;
