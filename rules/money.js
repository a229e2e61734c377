import { roundedProduct } from './numbers.js';

export const toCents = dollars => Math.round(dollars * 100);

export const toDollars = cents => cents / 100;

export const lineCents = ({ qty, unitPrice }) =>
  roundedProduct([qty, toCents(unitPrice)]);

export const totalCents = lines =>
  lines.reduce((total, line) => total + lineCents(line), 0);

const currency = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
});

export const inDollars = dollars => currency.format(dollars);
