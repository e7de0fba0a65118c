import '../hermes/standIns/streams';
import { answerRequest } from './answerRequest';
import { replayReads } from './recordedInput';

export const main = ({ request, inputs }) =>
  answerRequest(request, (path) => (inputs[path] ? replayReads(inputs[path]) : null));
