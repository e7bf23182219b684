import type { RecognitionSession } from '@/face/recognition/recognitionSession';

import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import { useIsScreenActive } from '@/hooks/camera/useIsScreenActive';

import { SECOND_MS } from '@/domain/time/units';
import { createRecognitionSession } from '@/face/recognition/recognitionSession';
import { generateRandomBytes } from '@/services/crypto/random';
import { loadGallery } from '@/services/face/loadGallery';

import { useFaceAnalyzer } from './useFaceAnalyzer';

/** The key store can fail temporarily, for example while the device is locked. */
const KEY_RETRY_INTERVAL_MS = 30 * SECOND_MS;

export interface Recognition {
  retryLoading: () => void;
  /** Null unless `state` is `ready` and the gallery is up to date. */
  session: RecognitionSession | null;
  state: 'failed' | 'key_unusable' | 'loading' | 'nobody_enrolled' | 'ready';
}

/** Decrypts the templates once, and again only after a mutation has invalidated them. */
function useGallery() {
  const services = useServices();
  return useQuery({
    enabled: useIsScreenActive(),
    queryFn: () => loadGallery(services),
    queryKey: ['faceGallery'],
    refetchInterval: ({ state }) => !state.data && KEY_RETRY_INTERVAL_MS,
    staleTime: ({ state }) => (state.data ? Infinity : 0),
  });
}

export function useRecognitionSession(): Recognition {
  const { crypto } = useServices();
  const { livenessLevel, matchThreshold } = useSettings();
  const galleryQuery = useGallery();
  const { data: gallery, isFetching: isGalleryFetching } = galleryQuery;
  const hasTemplates = Boolean(gallery?.employeeIds.length);
  const analyzerQuery = useFaceAnalyzer(hasTemplates);
  const { data: analyzer } = analyzerQuery;

  const session = useMemo(() => {
    if (!analyzer || !gallery || isGalleryFetching) {
      return null;
    }
    return createRecognitionSession({
      analyzer,
      gallery,
      livenessLevel,
      matchThreshold,
      pickTurnDirection: () =>
        generateRandomBytes(crypto, 1)[0] % 2 === 0 ? 'left' : 'right',
    });
  }, [
    analyzer,
    crypto,
    gallery,
    isGalleryFetching,
    livenessLevel,
    matchThreshold,
  ]);

  function getState(): Recognition['state'] {
    if (galleryQuery.isError || (hasTemplates && analyzerQuery.isError)) {
      return 'failed';
    }
    if (gallery === null) {
      return 'key_unusable';
    }
    if (gallery && !hasTemplates) {
      return 'nobody_enrolled';
    }
    return gallery && analyzer ? 'ready' : 'loading';
  }

  const failedQuery = galleryQuery.isError ? galleryQuery : analyzerQuery;
  return {
    retryLoading: () => void failedQuery.refetch(),
    session,
    state: getState(),
  };
}
