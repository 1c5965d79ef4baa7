import { OperatorError } from '../operator/operatorError';
import { runInThisProcess } from '../operator/program';
import { isListening } from './scripts/prerequisites';
import { currentStack } from './stack';

void runInThisProcess(async () => {
  if (!(await isListening(currentStack().ports.firestore))) {
    throw new OperatorError('The emulators are not running: start `npm run dev` first.');
  }
  return (await import('./connect')).connectToStack();
});
