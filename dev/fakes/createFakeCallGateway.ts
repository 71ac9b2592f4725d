import type { CallGateway } from '../../functions/src/gateways/CallGateway';
import type { Settings } from '../../functions/src/settings';
import type { FakeServices } from './fakeServices';

export function createFakeCallGateway(_services: FakeServices, _settings: Settings): CallGateway {
  return {};
}
