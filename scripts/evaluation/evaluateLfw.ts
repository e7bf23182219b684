import type { FaceAnalyzer } from '@/face/faceAnalyzer';

import { readLfwIdentities } from './readLfwIdentities';
import { runEvaluation } from './runEvaluation';
import { decidePerAttempt, decidePerPhoto, runTrials } from './trials';

const ENROLLED_COUNTS = [50, 300];

function formatPercentage(count: number, totalCount: number): string {
  return `${((100 * count) / totalCount).toFixed(2)}%`;
}

async function measureLfw(directory: string, analyzer: FaceAnalyzer) {
  const { identities, ...photoCounts } = await readLfwIdentities(
    directory,
    analyzer,
  );
  const results = ENROLLED_COUNTS.flatMap((enrolledCount) => [
    {
      enrolledCount,
      unit: 'photo',
      ...runTrials(identities, enrolledCount, decidePerPhoto),
    },
    {
      enrolledCount,
      unit: 'attempt',
      ...runTrials(identities, enrolledCount, decidePerAttempt),
    },
  ]);
  for (const result of results) {
    console.log(
      `${result.enrolledCount} enrolled, per ${result.unit}:`,
      `${formatPercentage(result.identifiedCount, result.probeCount)} identified,`,
      `${formatPercentage(result.wrongEmployeeCount, result.probeCount)} wrong employee,`,
      `${formatPercentage(result.strangerAcceptedCount, result.strangerCount)} of strangers accepted`,
    );
  }
  return { ...photoCounts, results };
}

void runEvaluation(
  measureLfw,
  'npm run evaluate:lfw -- DIRECTORY, which holds <person>/*.jpg',
);
