import { answerRequest } from './answerRequest';

export const main = ({ request, inputs }) => answerRequest(request, (path) => inputs[path]);
