/** A rule's ports are `80`, `9000-9010` or, if it was made in a shell, a list such as `80,443`. */
const spansOf = (ports: string) =>
  ports.split(',').map((part) => {
    const [first = NaN, last = first] = part.split('-').map(Number);
    return { first, last };
  });

export const portsOverlap = (ports: string, others: string) =>
  spansOf(ports).some((one) =>
    spansOf(others).some((other) => one.first <= other.last && other.first <= one.last),
  );

export const coversPort = (ports: string, port: number) => portsOverlap(ports, String(port));
