import { buildProblemReply, ProblemError, type Reply } from './reply';
import { isWriteRoute } from './writeRoutes';

/** Only `lostResponse` lets the request take effect. */
type Fault = 'lostRequest' | 'lostResponse' | 'serverError' | 'throttling' | 'outage' | 'portalPage' | 'refusal';

interface FaultOptions {
  /** Such as `POST /cases/{id}/transition`. The default is every write. */
  route?: string;
  /** How many matching requests fail. The default is 1. */
  count?: number;
}

export interface Faults {
  /** Faults apply in the order in which they were added. */
  addFault: (fault: Fault, options?: FaultOptions) => void;
  clearFaults: () => void;
  /** Lets requests on route take effect, and withholds their responses until the returned function is called. */
  pauseResponses: (route: string) => () => void;
  /** Returns the reply to a request on route, or undefined if the connection is to be reset. */
  interceptRequest: (route: string, handleRequest: () => Reply) => Reply | undefined;
  waitUntilResumed: (route: string) => Promise<void>;
}

const faultReplies: Partial<Record<Fault, Reply>> = {
  serverError: buildProblemReply(new ProblemError('internal_error')),
  throttling: buildProblemReply(new ProblemError('too_many_requests')),
  outage: buildProblemReply(new ProblemError('service_unavailable')),
  refusal: buildProblemReply(new ProblemError('invalid_field')),
  portalPage: { status: 200, headers: { 'Content-Type': 'text/html' }, body: '<html>Sign in to Wi-Fi</html>' },
};

export function createFaults(): Faults {
  let plannedFaults: { fault: Fault; route?: string; count: number }[] = [];
  const pausesByRoute = new Map<string, Promise<void>>();

  return {
    addFault: (fault, { route, count = 1 } = {}) => plannedFaults.push({ fault, route, count }),
    waitUntilResumed: async (route) => pausesByRoute.get(route),

    clearFaults() {
      plannedFaults = [];
    },

    pauseResponses(route) {
      let resumeResponses = (): void => undefined;
      pausesByRoute.set(route, new Promise((resolve) => (resumeResponses = resolve)));
      return resumeResponses;
    },

    interceptRequest(route, handleRequest) {
      const planned = plannedFaults.find(
        (candidate) => candidate.count > 0 && (candidate.route ? candidate.route === route : isWriteRoute(route)),
      );
      if (!planned) return handleRequest();
      planned.count--;
      if (planned.fault === 'lostResponse') handleRequest();
      return faultReplies[planned.fault];
    },
  };
}
