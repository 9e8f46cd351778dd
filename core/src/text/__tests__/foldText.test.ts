import { expect, it } from 'vitest';
import { foldText } from '../foldText';

it.each([
  ['São Paulo', 'sao paulo'],
  ['İSTANBUL Bakırköy', 'istanbul bakirkoy'],
  ['Łódź, Tromsø, Gießen', 'lodz, tromso, giessen'],
  ['ＧＥＵＯＡ\u00a027L', 'geuoa 27l'],
  ['Москва', 'москва'],
])('folds %s', (text, folded) => expect(foldText(text)).toBe(folded));
