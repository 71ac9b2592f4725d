import type { Settings } from '../settings';
import type { CallGateway } from './CallGateway';

export function createSipCallGateway(_settings: Settings): CallGateway {
  return {};
}
