const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup extends String {}

function markupOf(value) {
  if (Array.isArray(value)) {
    return value.map(markupOf).join('');
  }
  if (value instanceof Markup) {
    return value;
  }
  return `${value ?? ''}`.replace(/[&<>"']/g, character => ENTITIES[character]);
}

// A template tag in which every value is text, unless this tag made it.
export const html = (strings, ...values) =>
  new Markup(String.raw({ raw: strings }, ...values.map(markupOf)));
