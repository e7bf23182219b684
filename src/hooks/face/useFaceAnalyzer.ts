import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/context/services';

import { createFaceAnalyzer } from '@/face/faceAnalyzer';

/** Loads the face models once per launch. */
export function useFaceAnalyzer(isEnabled = true) {
  const { loadModel } = useServices();
  return useQuery({
    enabled: isEnabled,
    gcTime: Infinity,
    queryFn: () => createFaceAnalyzer(loadModel),
    queryKey: ['faceAnalyzer'],
    staleTime: 'static',
  });
}
