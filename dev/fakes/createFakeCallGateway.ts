import type { CallGateway } from '../../functions/src/gateways/CallGateway';
import { createSipCallGateway } from '../../functions/src/gateways/createSipCallGateway';
import type { Settings } from '../../functions/src/settings';
import { applyFault, type FakeServices } from './fakeServices';

/** The real number pool, with injectable faults. `simulateCall` plays the carrier's side. */
export function createFakeCallGateway(services: FakeServices, settings: Settings): CallGateway {
  const sipGateway = createSipCallGateway(settings);
  return {
    routeCall: sipGateway.routeCall,
    async allocateProxy(callerNumber, ownerNumber, ttlSec) {
      const result = await applyFault(services, 'calls');
      if (result !== 'accepted') throw new Error(`Injected fault: gateway=calls result=${result}`);
      return sipGateway.allocateProxy(callerNumber, ownerNumber, ttlSec);
    },
  };
}
