import { openRegister } from '@spotting/core/register/openRegister';
import { readRegisterFile } from '@spotting/core/register/readRegisterFile';
import { checkRegisterSize } from '@spotting/core/register/registerBytes';
import { runToEnd } from '@spotting/core/transfer/readLogbook';
import { strToU8, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { catalog } from '../catalog';

const read = (file: string | Uint8Array) =>
  runToEnd(readRegisterFile(typeof file === 'string' ? strToU8(file) : file, catalog));

const EXPORT = Buffer.from(
  [
    '000000\t02.01.2027\t01:00:00',
    '400001\tG-TEST\tXQ1\tExample Sprite',
    '400002\tG-TESU\tXQ1\tExample Sprit\xe9\ta fifth cell',
    '400003\tG-TESV\t\t',
    '400004\tG-TEST\tXQ1\tExample Sprite',
    '3f0001\t10+27\tA400\tAirbus A400M',
    '',
  ].join('\r\n'),
  'latin1',
);
const ZIP = zipSync({ LICENSE: strToU8('A licence'), 'icao24plus.txt': EXPORT });

describe('a register file', () => {
  it.each([
    ['zipped', ZIP],
    ['unpacked', EXPORT],
  ])('may be the open export, %s', (_how, file) => {
    const { packed, ...reading } = read(file);
    expect(reading).toMatchObject({
      aircraftCount: 3,
      exportedOn: '02.01.2027',
      leftOut: { noType: 1, repeated: 1, unreadable: 0 },
    });
    const register = openRegister(packed, 'loaded');
    expect(register.find('1027')).toMatchObject([{ registrationDisplay: '10+27' }]);
    expect(register.typeName('XQ1')).toBe('Example Sprite');
  });

  it('may be a CSV as people save one', () => {
    const { packed, problems } = read(
      '\ufeffMy register\r\nC/N;Operator;Reg;Type;Owner\r\n62149;Transavia;ph hxa;737-800;A Person\r\n' +
        ';"Kite; Club";G-TEST;c172;A Person\r\n;;G-@;C172;\r\n;;G-TESU;A kite;',
    );
    const register = openRegister(packed, 'loaded');
    expect(register.find('PHHXA')).toMatchObject([
      {
        registrationDisplay: 'PH-HXA',
        aircraftTypeCode: 'B738',
        airlineId: 'TRA',
        constructionNumber: '62149',
      },
    ]);
    expect(register.find('GTEST')).toMatchObject([{ operatorName: 'Kite; Club' }]);
    expect(JSON.stringify(packed)).not.toContain('Person');
    expect(problems.map(({ line }) => line)).toEqual([5, 6]);
  });

  it('is read a little at a time, whatever falls between two parts', () => {
    const row = (at: number) =>
      `N${at + 1},C172,"Aéro\r\nClub ${at % 7}",${'é'.repeat(at % 50)}\r\n`;
    const rows = Array.from({ length: 30_000 }, (_, at) => row(at));
    rows[25_000] = `N0,"${'x'.repeat(100_000)}\r\n`;
    const bytes = strToU8(`registration,type,operator,remarks\r\n${rows.join('')}`);
    let most = 0;
    function subarray(from: number, to: number) {
      most = Math.max(most, to - from);
      return bytes.subarray(from, to);
    }
    const reading = runToEnd(readRegisterFile({ length: bytes.length, subarray }, catalog));
    expect(most).toBeLessThan(bytes.length / 50);
    expect(reading).toMatchObject({ aircraftCount: 29_999, problems: [{ line: 50_002 }] });
    expect(reading.packed.kinds.split('\n').sort()).toEqual(
      Array.from({ length: 7 }, (_, at) => `C172||Aéro Club ${at}`),
    );
    expect(read(zipSync({ 'register.csv': bytes }))).toEqual(reading);
  });

  it.each([
    ['empty', '', /is empty/],
    ['only a header', 'registration,type\n', /no aircraft/],
    ['a zip cut short', ZIP.slice(0, -40), /cut short/],
    ['an export cut short', EXPORT.subarray(0, -18), /cut short/],
    ['a CSV cut short', 'registration,type,operator\nG-TEST,C172,\nG-TESU,C1', /cut short/],
    ['a workbook', zipSync({ 'xl/workbook.xml': strToU8('<a/>') }), /workbook/],
    ['a picture', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0), /not UTF-8 text/],
    ['another table', 'date,airport\n2024-01-01,EGLL\n', /no column for: registration, type/],
  ])('is refused with the cause when it is %s', (_what, file, cause) => {
    expect(() => read(file)).toThrow(cause);
  });

  it('is refused over its limit, also where only the zip directory tells', () => {
    expect(() => checkRegisterSize(150 * 1024 * 1024)).not.toThrow();
    const bomb = Buffer.from(zipSync({ 'register.csv': randomBytes(400_000) }));
    bomb.writeUInt32LE(300 * 1024 * 1024, bomb.lastIndexOf('PK\x01\x02') + 24);
    expect(() => read(bomb)).toThrow('over 200 MB');
  });
});
