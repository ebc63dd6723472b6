export type Fault = 'none' | 'lostRequest' | 'lostResponse' | 'duplicated' | 'delayed';

/** Passes requests to the server, and loses, repeats or delays them. */
export class FaultyNetwork {
  chooseFault: () => Fault = () => 'none';
  readonly appliedFaults = new Set<Fault>();
  private readonly delayedRequests: Request[] = [];

  async send(request: Request): Promise<Response> {
    // An account's devices share one test session, which a sign-out must not revoke.
    if (request.url.endsWith('/auth/sign-out')) throw new TypeError('sign-out is not delivered');

    const fault = this.chooseFault();
    this.appliedFaults.add(fault);
    if (fault === 'duplicated' || fault === 'delayed') this.delayedRequests.push(request.clone());
    if (fault === 'lostResponse') await (await fetch(request)).arrayBuffer();
    if (fault === 'none' || fault === 'duplicated') return fetch(request);
    throw new TypeError(`network fault: ${fault}`);
  }

  get delayedCount(): number {
    return this.delayedRequests.length;
  }

  /** Lets an old request reach the server after newer ones. Nobody reads its response. */
  async deliverDelayedRequest(index: number): Promise<void> {
    const [request] = this.delayedRequests.splice(index, 1);
    if (request) await (await fetch(request)).arrayBuffer();
  }
}
