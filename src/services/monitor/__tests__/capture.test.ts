import { formatCapture, parseCapture } from '../capture';
import { createPacketLog, MAX_PACKET_COUNT } from '../packetLog';

const CAPTURE = `{"time_ms":0,"characteristic":"0034","hex":"03","direction":"write"}
{"time_ms":540,"characteristic":"003a","hex":"00ff"}
`;

describe('a capture', () => {
  it('is written as it was read', () => {
    expect(formatCapture(parseCapture(CAPTURE))).toBe(CAPTURE);
  });

  it('may have a byte order mark and CRLF line ends', () => {
    expect(parseCapture(`\uFEFF${CAPTURE.replace(/\n/g, '\r\n')}`)).toHaveLength(2);
  });

  it.each([
    ['{"time_ms":1,"characteristic":"0031","hex":"0"}', 'invalid hex'],
    ['{"time_ms":1', 'not JSON'],
  ])('with the line %s is refused, with its number and the cause', (line, cause) => {
    expect(() => parseCapture(CAPTURE + line)).toThrow(`Line 3 is not a capture packet: ${cause}`);
  });
});

describe('the packet log', () => {
  it('keeps only the latest packets, oldest first', () => {
    const packetLog = createPacketLog();
    for (let timeMs = 0; timeMs < MAX_PACKET_COUNT + 5; timeMs += 1) {
      packetLog.append({ timeMs, characteristic: '0031', bytes: new Uint8Array(), isWrite: false });
    }

    const times = packetLog.listPackets().map(packet => packet.timeMs);
    expect([times[0], times.at(-1)]).toEqual([5, MAX_PACKET_COUNT + 4]);
  });
});
