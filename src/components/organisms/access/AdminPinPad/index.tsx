import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';

import { useServices } from '@/context/services';

import { IconCircle } from '@/components/atoms';
import { VerifyPinPad } from '@/components/organisms';

import { verifyAdminPin } from '@/services/access/adminCredentials';

interface AdminPinPadProps {
  onAccepted: () => unknown;
  prompt: string;
  title: string;
}

/** Verifies the admin PIN. All instances share one lockout. */
export function AdminPinPad(props: AdminPinPadProps) {
  const services = useServices();
  return (
    <VerifyPinPad
      {...props}
      emblem={<IconCircle icon={LockKeyhole} size={64} />}
      subject="admin"
      verifyPin={(pin) => verifyAdminPin(services, pin)}
    />
  );
}
