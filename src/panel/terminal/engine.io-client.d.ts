/** The part of release 3.5 that a custom transport needs. The package has no types. */
declare module 'engine.io-client' {
  export class Transport {
    protected path: string;
    protected query: Record<string, string | number>;
    protected agent: unknown;
    protected writable: boolean;
    protected onOpen(): void;
    protected onData(frame: string): void;
    protected onError(message: string, description?: unknown): void;
    protected emit(event: 'drain'): void;
  }

  export const transports: Record<string, typeof Transport>;

  export const parser: {
    encodePacket(packet: unknown, supportsBinary: false, onEncoded: (frame: string) => void): void;
  };
}
