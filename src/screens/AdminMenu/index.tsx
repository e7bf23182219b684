import Lock from 'lucide-react-native/icons/lock';

import { useAppDispatch } from '@/store';
import { lockAdminSession } from '@/store/adminSession';

import { LinkButton } from '@/components/atoms';
import { ScreenLayout } from '@/components/templates';

import { MenuTiles } from './MenuTiles';

export function AdminMenuScreen() {
  const dispatch = useAppDispatch();
  return (
    <ScreenLayout
      headerAction={
        <LinkButton
          icon={Lock}
          label="Lock"
          onPress={() => dispatch(lockAdminSession())}
        />
      }
      title="Admin"
    >
      <MenuTiles />
    </ScreenLayout>
  );
}
