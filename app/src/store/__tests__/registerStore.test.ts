import { createRegisterPacker } from '@spotting/core/register/registerPacker';
import { runToEnd } from '@spotting/core/transfer/readLogbook';

jest.mock('../../api/connection', () => require('../../../test/scriptedServer'));

const mockStored = new Map<string, string>();
const mockDisk = { writesLeft: Infinity };
jest.mock('../../services/storage/deviceStorage', () => ({
  deviceStorage: {
    getMany: async (keys: string[]) => keys.map((key) => mockStored.get(key)),
    async set(key: string, value: string) {
      if (mockDisk.writesLeft-- <= 0) throw new Error('The disk is full.');
      mockStored.set(key, value);
    },
    removeMany: async (keys: string[]) => keys.forEach((key) => mockStored.delete(key)),
  },
}));

/** Starts the app afresh, offline, on what is stored. */
async function launch() {
  jest.resetModules();
  const store: typeof import('../registerStore') = require('../registerStore');
  const { answers } = require('../../../test/scriptedServer');
  await store.openRegisters();
  return {
    ...store,
    answers,
    typeOf: (key: string) => store.aircraftLookup.find(key)[0]?.aircraftTypeCode,
    /** The name is long enough for the register to be stored in several parts. */
    offer(version: string, aircraftTypeCode: string, credit = '') {
      const packer = createRegisterPacker();
      packer.add({ registrationDisplay: 'G-TEST', aircraftTypeCode });
      const packed = runToEnd(packer.pack({ XQ1: 'é'.repeat(1_200_000) }));
      const loadedAt = `2027-01-0${credit.length + 1}T00:00:00Z`;
      const download = jest.fn(() => [200, packed]);
      answers['GET /register'] = () => [
        200,
        { register: { version, aircraftCount: 1, credit, loadedAt } },
      ];
      answers[`GET /register/${version}`] = download;
      return download;
    },
  };
}

beforeEach(() => {
  mockStored.clear();
  mockDisk.writesLeft = Infinity;
});

it('has the built-in register with no connection', async () => {
  expect((await launch()).aircraftLookup.find('N240SY')).toMatchObject([{ airlineId: 'SKW' }]);
});

it('downloads a register once, keeps it for use offline, and drops it with the server', async () => {
  const first = await launch();
  first.offer('a1', 'C172');
  await first.refreshRegisters();
  expect(
    Math.max(...[...mockStored.values()].map((value) => Buffer.byteLength(value))),
  ).toBeLessThan(2e6);

  const second = await launch();
  expect(second.typeOf('GTEST')).toBe('C172');
  const download = second.offer('a1', 'C172', 'Club');
  await second.refreshRegisters();
  expect(download).not.toHaveBeenCalled();

  const third = await launch();
  expect(third.useRegisters.getState().loadedInfo?.credit).toBe('Club');
  third.answers['GET /register'] = () => [200, {}];
  await third.refreshRegisters();
  expect([third.typeOf('GTEST'), mockStored.size]).toEqual([undefined, 0]);
});

it('goes on with the old register when a download or its storing breaks off', async () => {
  const phone = await launch();
  phone.offer('a1', 'C172');
  await phone.refreshRegisters();

  phone.offer('b2', 'PA18').mockReturnValueOnce([200, '{"stems":"G-TE","tai' as never]);
  await expect(phone.refreshRegisters()).rejects.toThrow();
  mockDisk.writesLeft = 1;
  await expect(phone.refreshRegisters()).rejects.toThrow('full');
  expect([phone.typeOf('GTEST'), (await launch()).typeOf('GTEST')]).toEqual(['C172', 'C172']);

  mockDisk.writesLeft = Infinity;
  await phone.refreshRegisters();
  expect((await launch()).typeOf('GTEST')).toBe('PA18');
});
