// Each function takes a whole number, check character included, and says whether it adds up.

const ALPHANUMERIC = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

// UPS folds letters onto digits: A is 2, B is 3, and so on round the clock.
const valueAt = (text, index) => {
  const code = text.charCodeAt(index);
  return code < 65 ? code - 48 : (code - 63) % 10;
};

const lastDigit = text => valueAt(text, text.length - 1);

function sumFromLeft(text, weights) {
  let sum = 0;
  for (let index = 0; index < text.length - 1; index += 1) {
    sum += valueAt(text, index) * weights[index % weights.length];
  }
  return sum;
}

export function gs1Mod10(text) {
  const weights = text.length % 2 === 0 ? [3, 1] : [1, 3];
  return (sumFromLeft(text, weights) + lastDigit(text)) % 10 === 0;
}

export const upsMod10 = text =>
  (sumFromLeft(text, [1, 2]) + lastDigit(text)) % 10 === 0;

export const fedexMod11 = text =>
  (sumFromLeft(text, [3, 1, 7]) % 11) % 10 === lastDigit(text);

export const dhlMod7 = text =>
  Number(text.slice(0, -1)) % 7 === lastDigit(text);

export function postalMod11(text) {
  const rest = 11 - (sumFromLeft(text, [8, 6, 4, 2, 3, 5, 9, 7]) % 11);
  return (rest === 11 ? 5 : rest % 10) === lastDigit(text);
}

export function luhn(text) {
  let sum = 0;
  for (let index = 0; index < text.length; index += 1) {
    const value = valueAt(text, index) * ((text.length - index) % 2 ? 1 : 2);
    sum += value > 9 ? value - 9 : value;
  }
  return sum % 10 === 0;
}

// ISO 7064 MOD 37,36, whose check character may be a letter.
export function isoMod37(text) {
  let carry = 36;
  for (const character of text.slice(0, -1)) {
    carry = (((carry + ALPHANUMERIC.indexOf(character)) % 36 || 36) * 2) % 37;
  }
  return ALPHANUMERIC[(37 - carry) % 36] === text[text.length - 1];
}
