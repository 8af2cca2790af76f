import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { unescapeText } from './escapedText';
import { formatCsv } from './sendCsv';

async function formatRow(row) {
  const chunks = [];
  for await (const chunk of formatCsv({ header: ['Value'], batches: [[row]] })) chunks.push(chunk);
  return chunks[1];
}

it.each(['=1+1', '+63', '-2+3', '@SUM(A1)', '\t=1', '=1+\n1', '00123', '4800016644290', '6-12'])(
  'writes %j after an apostrophe',
  async text => {
    expect(await formatRow([text])).toBe(`"'${text}"\r\n`);
  },
);

it('writes a negative number as a number', async () => {
  expect(await formatRow([-12.5])).toBe('-12.5\r\n');
});

it('restores any text that it wrote', async () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`'"=+-@,0 1e\n`) });

  await fc.assert(
    fc.asyncProperty(textArbitrary, async text => {
      const [cells] = Papa.parse(await formatRow([text, 1]), {
        delimiter: ',',
        newline: '\r\n',
      }).data;
      expect(unescapeText(cells[0])).toBe(text);
    }),
    { seed: 1, numRuns: 500 },
  );
});
