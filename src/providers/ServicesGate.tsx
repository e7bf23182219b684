import type { ReactNode } from 'react';
import type { PlatformServices } from '@/platform/services';

import { useQuery } from '@tanstack/react-query';

import { ServicesContext } from '@/context/services';

import { FailureScreen } from '@/screens/Failure';
import { LaunchScreen } from '@/screens/Launch';

import { NewerSchemaError } from '@/data/migrations/migrateDatabase';
import { createAppServices } from '@/services/appServices';

interface ServicesGateProps {
  children: ReactNode;
  platform: PlatformServices;
}

/** Opens the database once, and then provides the services. */
export function ServicesGate({ children, platform }: ServicesGateProps) {
  const {
    data: services,
    error,
    refetch,
  } = useQuery({
    gcTime: Infinity,
    queryFn: () => createAppServices(platform),
    queryKey: ['services'],
    staleTime: 'static',
  });
  if (error) {
    const type = error instanceof NewerSchemaError ? 'newerSchema' : 'database';
    return <FailureScreen error={error} onRetry={refetch} type={type} />;
  }
  if (services === undefined) {
    return <LaunchScreen />;
  }
  return <ServicesContext value={services}>{children}</ServicesContext>;
}
