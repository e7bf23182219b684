import type { FaceAnalyzer } from '@/face/faceAnalyzer';

import { createFaceAnalyzer } from '@/face/faceAnalyzer';

import { loadNodeModel } from '../models/loadNodeModel';

/**
 * Runs `evaluate` on the directory named on the command line, and prints its
 * result as one line of JSON. On failure, prints the cause and `usage`.
 */
export async function runEvaluation(
  evaluate: (directory: string, analyzer: FaceAnalyzer) => Promise<object>,
  usage: string,
): Promise<void> {
  try {
    const directories = process.argv.slice(2);
    if (directories.length !== 1) {
      throw new Error(`received ${directories.length} arguments, expected 1`);
    }
    const analyzer = await createFaceAnalyzer(loadNodeModel);
    console.log(JSON.stringify(await evaluate(directories[0], analyzer)));
  } catch (error) {
    console.error(`${error}\nUsage: ${usage}`);
    process.exitCode = 1;
  }
}
