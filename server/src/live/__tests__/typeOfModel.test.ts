import { expect, test } from 'vitest';
import { typeOfModel } from '../typeOfModel';

const MODELS = {
  'Airbus A319': 'A319',
  'Airbus A320-200 (sharklets)': 'A320',
  'Airbus A320 NEO': 'A20N',
  'Airbus A321NEO': 'A21N',
  'Airbus A220-300': 'BCS3',
  'Airbus A330-900 NEO': 'A339',
  'Boeing 737-700': 'B737',
  'Boeing 737-800 (winglets)': 'B738',
  'Boeing 737 MAX 8': 'B38M',
  'Boeing 777-300ER Passenger': 'B77W',
  'Boeing 777-200 / 200ER Passenger': 'B772',
  'Boeing 787-900': 'B789',
  'Embraer 175': 'E75L',
  'Embraer 195-E2': 'E295',
  'Canadair reg jet 700': 'CRJ7',
  'Canadair CRJ 900': 'CRJ9',
  'Bombardier Dash 8 Q400 / DHC-8-400': 'DH8D',
  'ATR 72-600': 'AT76',
  A35K: 'A35K',
  'Boeing 737': undefined,
  'Boeing 777': undefined,
  'Boeing 787': undefined,
  'Airbus A330': undefined,
  '(unknown)': undefined,
};

test.each(Object.entries(MODELS))('%s is %s', (model, code) => {
  expect(typeOfModel(model)).toBe(code);
});
