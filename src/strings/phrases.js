// Ways of writing numbers and lists that several screens share.

export const grouped = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

export const count = (number, one, many = `${one}s`) =>
  `${grouped(number)} ${number === 1 ? one : many}`;

export const listed = (items) =>
  items.length > 1 ? `${items.slice(0, -1).join(', ')} and ${items.at(-1)}` : items.join('');
