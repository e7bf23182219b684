import { measureIdentification } from './measureIdentification';
import { runEvaluation } from './runEvaluation';

void runEvaluation(
  measureIdentification,
  'npm run evaluate:faces -- DIRECTORY, which holds <person>/enrolment/*.jpg and <person>/probe/*.jpg',
);
