export { PlainRoute as RouteMap } from './PlainRoute';
