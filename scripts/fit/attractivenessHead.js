import { getDotProduct } from '../evaluate/statistics';

/** The server's formula, for a head that the server does not hold yet. */
export function predictAttractiveness({ weights, bias }, embedding) {
  return Math.min(100, Math.max(0, getDotProduct(weights, embedding) + bias));
}
