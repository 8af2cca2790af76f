import type { LiveEvent } from '@pasyal/core/contracts/liveEvents';
import type { PushChannel } from '../../src/services/Services';

/** Emits events on demand. While `isForwarding`, it also passes on those of `upstream`. */
export class FakePushChannel implements PushChannel {
  isForwarding = true;
  private readonly handlers = new Set<(event: LiveEvent) => void>();
  private readonly upstream: PushChannel;

  constructor(upstream: PushChannel) {
    this.upstream = upstream;
    upstream.onMessage(event => {
      if (this.isForwarding) this.emitEvent(event);
    });
  }

  register(token: string): () => void {
    return this.upstream.register(token);
  }

  onMessage(handler: (event: LiveEvent) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitEvent(event: LiveEvent): void {
    this.handlers.forEach(handler => handler(event));
  }
}
