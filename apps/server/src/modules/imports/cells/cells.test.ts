import { describe, expect, it } from 'vitest';
import { cardNumberCell } from './cardNumberCell';
import { countCell, pesosCell } from './numberCells';
import { booleanCell, textCell } from './textCells';
import { closeTimeCell, openTimeCell } from './timeCells';

describe('pesosCell', () => {
  it.each([
    ['₱1,299.50', 129_950],
    ['PHP 1,299.50', 129_950],
    ['Php. 1299.5', 129_950],
    ['P1,299', 129_900],
    ['1299.50 PHP', 129_950],
    ['1 299,50', 129_950],
    ['1.299,50', 129_950],
    ['P.50', 50],
    [19.99, 1_999],
    [0.1 + 0.2, 30],
  ])('reads %j as %i centavos', (cell, expected) => {
    expect(pesosCell.parseCell(cell)).toBe(expected);
  });

  it.each(['$12', 'free', '₱', '-', '1,2,3', '12.3456', 1.299, '1e3', '10%', true])(
    'refuses %j',
    cell => {
      expect(pesosCell.parseCell(cell).message).toBe(
        'Enter pesos with up to two decimals, like 1,299.50',
      );
    },
  );

  it('names scientific notation', () => {
    expect(pesosCell.parseCell('1.30E+03').message).toContain('shortened this number');
  });

  it('names the ambiguity of 1.299', () => {
    expect(pesosCell.parseCell('1.299').message).toBe(
      'The period could mark thousands or decimals. Write 1299 if it marks thousands',
    );
  });
});

describe('countCell', () => {
  it.each([
    ['1,200', 1_200],
    ['12.0', 12],
    [12, 12],
  ])('reads %j as %i', (cell, expected) => {
    expect(countCell.parseCell(cell)).toBe(expected);
  });

  it('refuses a fraction', () => {
    expect(countCell.parseCell('2.5').message).toBe('Enter a whole number');
  });

  it('does not read 1.000 as 1', () => {
    expect(countCell.parseCell('1.000').message).toContain('thousands or decimals');
  });
});

describe('booleanCell', () => {
  it.each(['Yes', 'TRUE', '1', 'y', 1, true])('reads %j as true', cell => {
    expect(booleanCell.parseCell(cell)).toBe(true);
  });

  it.each(['No', 'FALSE', '0', 'n', 0, false])('reads %j as false', cell => {
    expect(booleanCell.parseCell(cell)).toBe(false);
  });

  it('refuses any other word', () => {
    expect(booleanCell.parseCell('maybe').message).toBe('Enter Yes or No');
  });
});

describe('openTimeCell', () => {
  it.each([
    ['10:00 AM', '10:00'],
    ['10:00:00\u202fPM', '22:00'],
    ['9.30 p.m.', '21:30'],
    ['9am', '09:00'],
    ['12:30 AM', '00:30'],
    ['12:30 PM', '12:30'],
    ['12 NN', '12:00'],
    ['Midnight', '00:00'],
    ['9:00', '09:00'],
    ['22:00:00', '22:00'],
    ['24:00', '00:00'],
    [0.875, '21:00'],
    [new Date('1899-12-30T09:59:59.999Z'), '10:00'],
  ])('reads %j as %s', (cell, expected) => {
    expect(openTimeCell.parseCell(cell)).toBe(expected);
  });

  it.each(['10', 10, '25:00', '24:30', '13:00 PM', '9:60', new Date('2027-10-09')])(
    'refuses %j',
    cell => {
      expect(openTimeCell.parseCell(cell).message).toBe('Enter a time like 10:00 AM or 22:00');
    },
  );
});

describe('closeTimeCell', () => {
  it('names the ambiguity of 9:00', () => {
    expect(closeTimeCell.parseCell('9:00').message).toBe(
      'This could be morning or evening. Write 9:00 AM or 9:00 PM',
    );
  });

  it('reads a leading zero as the 24-hour clock', () => {
    expect(closeTimeCell.parseCell('01:00')).toBe('01:00');
  });
});

describe('textCell', () => {
  it.each([
    ['4.80002E+12', 'shortened this number'],
    ['#REF!', 'formula'],
    ['#NULL!', 'formula'],
    ['#SPILL!', 'formula'],
    [new Date('2027-06-12'), 'into a date'],
  ])('names the damage to %j', (cell, expected) => {
    expect(textCell.parseCell(cell).message).toContain(expected);
  });
});

describe('cardNumberCell', () => {
  it.each(['7000 0000 0000 0013', '7000-0000-0000-0013', "'7000000000000013", 7000000000000013])(
    'reads %j',
    cell => {
      expect(cardNumberCell.parseCell(cell)).toBe('7000000000000013');
    },
  );

  it('names scientific notation', () => {
    expect(cardNumberCell.parseCell('1.23457E+15').message).toContain('shortened this number');
  });

  it('names a last digit that became 0', () => {
    expect(cardNumberCell.parseCell('7000000000000010').message).toContain('only 15 digits');
  });

  it.each([7000000000000070, '7,000,000,000,000,070', '7000000000000070.00'])(
    'refuses the number %j although it passes the Luhn check',
    cell => {
      expect(cardNumberCell.parseCell(cell).message).toContain('only 15 digits');
    },
  );

  it('reads valid text that ends in 0', () => {
    expect(cardNumberCell.parseCell('7000000000000070')).toBe('7000000000000070');
  });
});
